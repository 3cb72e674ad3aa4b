import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToPeriodButton } from '../../components/calculator/AddToPeriodButton';
import { FuelCalculator } from '../../components/calculator/FuelCalculator';
import { GstCalculator } from '../../components/calculator/GstCalculator';
import { useCalculatorForms } from '../../components/calculator/use-calculator-forms';
import { WithholdingCalculator } from '../../components/calculator/WithholdingCalculator';
import { FormBody } from '../../components/forms/FormBody';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabScreen } from '../../components/ui/TabScreen';
import { spacing } from '../../theme/tokens';

/** `value` is the type of line that the calculator adds to a period. */
const CALCULATORS = [
  { value: 'transactions', label: 'GST', Calculator: GstCalculator },
  { value: 'payRuns', label: 'Withholding', Calculator: WithholdingCalculator },
  { value: 'fuelEntries', label: 'Fuel', Calculator: FuelCalculator },
];

export function CalculatorScreen() {
  const [lineType, setLineType] = useState('transactions');
  const formsByLineType = useCalculatorForms();
  const { Calculator } = CALCULATORS.find(({ value }) => value === lineType);

  return (
    <TabScreen title="Quick calculator">
      <View style={styles.selector}>
        <SegmentedControl
          label="Calculator"
          options={CALCULATORS}
          value={lineType}
          onChange={setLineType}
        />
      </View>
      <FormBody key={lineType} form={formsByLineType[lineType]}>
        <Calculator />
        <AddToPeriodButton lineType={lineType} />
      </FormBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
