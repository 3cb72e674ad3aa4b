import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScrollBody';

export function FailureState({ title, message, onRetry }) {
  return (
    <ScrollBody>
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      </EmptyState>
    </ScrollBody>
  );
}
