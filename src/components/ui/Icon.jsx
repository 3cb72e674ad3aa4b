import { View } from 'react-native';
import { useColors } from '../../theme/theme';

/** A decorative icon. `source` is a Lucide component, and `color` is the name of a theme colour. */
export function Icon({ source: LucideIcon, color = 'text', size = 20 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} />
    </View>
  );
}
