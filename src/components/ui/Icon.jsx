import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/theme';

/**
 * A decorative icon. `source` is a Lucide component, and `color` is the name of a theme colour.
 * It is memoised because each of its SVG shapes is a component.
 */
export const Icon = memo(function IconView({ source: LucideIcon, color = 'text', size = 20 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} />
    </View>
  );
});
