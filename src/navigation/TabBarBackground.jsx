import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/theme';

const NOTCH_WIDTH = 124;
/** Two relative curves, 36 points deep and `NOTCH_WIDTH` wide. */
const NOTCH_PATH = 'c 34 0 22 36 62 36 c 40 0 28 -36 62 -36';

/** The tab bar's surface, with a notch for the raised centre button. */
export function TabBarBackground({ height }) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const topEdge = `M 0 0.5 H ${(width - NOTCH_WIDTH) / 2} ${NOTCH_PATH} H ${width}`;
  return (
    <View aria-hidden style={styles.background}>
      <Svg width={width} height={height}>
        <Path d={`${topEdge} V ${height} H 0 Z`} fill={colors.surface} />
        <Path d={topEdge} fill="none" stroke={colors.divider} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute' },
});
