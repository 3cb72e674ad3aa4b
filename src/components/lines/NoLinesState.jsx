import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** A section with no lines. Only a draft shows `message`, Add and the further buttons in `children`. */
export function NoLinesState({ period, icon, pluralNoun, message, onAdd, children }) {
  if (period.status === 'finalised') {
    return (
      <EmptyState
        icon={icon}
        title={`No ${pluralNoun}`}
        message="Reopen this period to add some."
      />
    );
  }
  return (
    <EmptyState icon={icon} title={`No ${pluralNoun} yet`} message={message}>
      <Button label="Add" icon={Plus} onPress={onAdd} />
      {children}
    </EmptyState>
  );
}
