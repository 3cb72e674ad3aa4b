import { ListRow } from './ListRow';
import { Tile } from './Tile';

/** A row with an icon and a chevron, which opens a screen or a sheet. */
export function LinkRow({ icon, tone, title, subtitle, onPress }) {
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
