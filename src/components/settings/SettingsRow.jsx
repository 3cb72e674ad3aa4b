import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';

export function SettingsRow({ icon, tone, title, subtitle, onPress }) {
  return (
    <ListRow
      aria-label={title}
      accessibilityHint={subtitle}
      leading={<Tile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      hasChevron
      onPress={onPress}
    />
  );
}
