import { LinearGradient } from 'expo-linear-gradient';
import { useColors } from '../../theme/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function BrandGradient({ style, children }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
