import { ListRow } from './ListRow';
import { Sheet, SheetBody } from './Sheet';
import { Tile } from './Tile';

/**
 * A menu in a sheet, shown while mounted. A choice calls `onDismiss` and then its own `onPress`.
 * Each of `actions` is `{ label, description, icon, isDestructive, onPress }`; falsy ones are skipped.
 */
export function ActionSheet({ title, actions, onDismiss }) {
  function selectAction(action) {
    onDismiss();
    action.onPress();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <SheetBody>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.description}
            leading={<Tile icon={action.icon} tone={action.isDestructive ? 'error' : 'primary'} />}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            onPress={() => selectAction(action)}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
