import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '../../lib/text';
import { Button } from '../ui/Button';
import { closeScreen } from '../ui/close-screen';
import { useAction } from '../ui/use-action';
import { useReview } from './review-context';
import { useAnswerSubmit } from './use-answer-submit';

const INCLUDE_ACTION = { verb: 'Include', icon: CirclePlus, tone: 'primary' };
const OMIT_ACTION = { verb: 'Leave out', icon: CircleSlash, tone: 'primary' };
const DELETE_ACTION = { verb: 'Delete', icon: Trash, tone: 'error' };

/** Leaves the rows of `group` out of a plan or includes them again. It deletes stored rows. */
export function InclusionButton({ selection, group }) {
  const navigation = useNavigation();
  const { isStored } = useReview();
  const submitAnswer = useAnswerSubmit(selection);
  const { runAction } = useAction();
  const isOmitted = group.status === 'omitted';
  const removalAction = isStored ? DELETE_ACTION : OMIT_ACTION;
  const { verb, ...buttonProps } = isOmitted ? INCLUDE_ACTION : removalAction;
  const rowCount = (isOmitted ? group.transactions : group.includedTransactions).length;

  async function toggleInclusion() {
    await submitAnswer({ type: 'inclusion', isIncluded: isOmitted });
    if (!isOmitted) {
      closeScreen(navigation);
    }
  }

  return (
    <Button
      label={`${verb} ${rowCount === 1 ? 'this row' : formatCount(rowCount, 'row')}`}
      onPress={() => navigation.isFocused() && runAction(toggleInclusion)}
      {...buttonProps}
    />
  );
}
