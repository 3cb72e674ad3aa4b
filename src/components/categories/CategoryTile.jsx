import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { findCategory } from '../../lib/categories';
import { Tile } from '../ui/Tile';
import { ICON_BY_CATEGORY_ID } from './category-icons';

function getCategoryTone({ gstStatus, direction }) {
  if (gstStatus === 'excluded') {
    return 'neutral';
  }
  return direction === 'income' ? 'positive' : 'primary';
}

/** A null or unknown `categoryId` shows a question mark. `tone` defaults to the category's own. */
export function CategoryTile({ categoryId, tone }) {
  const category = findCategory(categoryId);
  if (!category) {
    return <Tile icon={CircleQuestionMark} tone={tone ?? 'warning'} />;
  }
  return <Tile icon={ICON_BY_CATEGORY_ID[category.id]} tone={tone ?? getCategoryTone(category)} />;
}
