import { createContext, use } from 'react';

/**
 * The rows under review, in a plan or stored: `{ period, groups, isStored, saveAnswer }`.
 * `saveAnswer(target, answer)` resolves to `{ undoChange }`.
 */
export const ReviewContext = createContext(null);

export function useReview() {
  return use(ReviewContext);
}
