import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FigureField } from './FigureField';
import { SegmentedField } from './SegmentedField';

/** A `FigureField` above the choice that qualifies it. `choice` has the props of a `SegmentedField`. */
export function SegmentedFigureField({ choice, ...figureProps }) {
  return (
    <View>
      <FigureField {...figureProps} />
      <View style={styles.choice}>
        <SegmentedField isLabelHidden {...choice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
