import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Shapes from 'lucide-react-native/icons/shapes';
import { CategoryTile } from '../categories/CategoryTile';
import { Tile } from '../ui/Tile';

export function PayeeGroupTile({ group: { status, categoryId } }) {
  if (status === 'omitted') {
    return <Tile icon={CircleSlash} tone="neutral" />;
  }
  const hasSeveralCategories = categoryId === null && status !== 'needsCategory';
  return hasSeveralCategories ? <Tile icon={Shapes} /> : <CategoryTile categoryId={categoryId} />;
}
