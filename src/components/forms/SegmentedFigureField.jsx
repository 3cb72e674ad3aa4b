import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FigureField } from './FigureField';
import { SegmentedField } from './SegmentedField';

/**
 * A `FigureField`, any `children`, then the choice that qualifies the figure. `choice` has the props
 * of a `SegmentedField`.
 */
export function SegmentedFigureField({ choice, children, ...figureProps }) {
  return (
    <View>
      <FigureField {...figureProps} />
      <View style={styles.choice}>
        {children}
        <SegmentedField isLabelHidden {...choice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
