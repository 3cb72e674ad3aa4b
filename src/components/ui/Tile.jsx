import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The decorative square at the start of a row. It shows `icon`, or up to three characters. */
export function Tile({ icon, text, tone = 'primary' }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon source={icon} color={foreground} />
      ) : (
        <AppText variant="amount" color={foreground} maxFontSizeMultiplier={1} style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.button,
    height: sizes.tile,
    justifyContent: 'center',
    width: sizes.tile,
  },
  text: { fontSize: 14 },
});
