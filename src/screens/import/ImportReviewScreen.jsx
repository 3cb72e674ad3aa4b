import { Screen } from '../../components/ui/Screen';

export function ImportReviewScreen() {
  return <Screen title="ImportReview" />;
}
