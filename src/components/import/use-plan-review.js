import { useMemo, useState } from 'react';
import { answerImportPlan, summariseImportPlan } from '../../lib/import/plan/import-plan';

/**
 * Holds the user's answers to `initialPlan`, and drops them when it is replaced. Returns the
 * answered `plan`, its `summary`, and the `review` for `ReviewContext`.
 */
export function usePlanReview(initialPlan) {
  const [edit, setEdit] = useState(null);
  const plan = edit && edit.initialPlan === initialPlan ? edit.plan : initialPlan;

  return useMemo(() => {
    if (!plan) {
      return { plan: null, summary: null, review: null, hasAnswers: false };
    }
    async function saveAnswer(target, answer) {
      const nextEdit = { initialPlan, plan: answerImportPlan(plan, target, answer) };
      setEdit(nextEdit);
      // Undo must not also revert a later answer.
      const undoChange = () =>
        setEdit(currentEdit => (currentEdit === nextEdit ? { initialPlan, plan } : currentEdit));
      return { undoChange };
    }
    const summary = summariseImportPlan(plan);
    const review = { period: plan.period, groups: summary.groups, isStored: false, saveAnswer };
    return { plan, summary, review, hasAnswers: plan !== initialPlan };
  }, [plan, initialPlan]);
}
