import { useRepositories } from '../../contexts/RecordsContext';
import { Button } from '../ui/Button';
import { useAction } from '../ui/use-action';

export function FinaliseButton({ period, tone }) {
  const { finalisePeriod } = useRepositories();
  const { runAction } = useAction();
  return (
    <Button
      label="Mark finalised"
      tone={tone}
      onPress={() => runAction(() => finalisePeriod(period.id))}
    />
  );
}
