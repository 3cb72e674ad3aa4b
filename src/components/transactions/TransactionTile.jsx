import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { CategoryTile } from '../categories/CategoryTile';
import { Tile } from '../ui/Tile';

function getTransactionTone({ kind, gstStatus, needsReview }) {
  if (needsReview) {
    return 'warning';
  }
  if (gstStatus === 'excluded') {
    return 'neutral';
  }
  return kind === 'sale' ? 'positive' : 'primary';
}

export function TransactionTile({ transaction }) {
  const { kind, categoryId, refundType, needsReview } = transaction;
  const tone = getTransactionTone(transaction);
  if (refundType) {
    return <Tile icon={Undo2} tone={tone} />;
  }
  if (categoryId || needsReview) {
    return <CategoryTile categoryId={categoryId} tone={tone} />;
  }
  return <Tile icon={kind === 'sale' ? ArrowDownLeft : ArrowUpRight} tone={tone} />;
}
