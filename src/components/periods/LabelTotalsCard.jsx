import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatLabelTitle, getLabel } from '../../lib/bas-labels';
import { summariseTotals } from '../../lib/tax/summary';
import { formatLabelAmount } from '../../lib/tax/summary-rows';
import { sizes } from '../../theme/tokens';
import { HeroCard, HeroFigure, HeroStats } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { LabelHelpSheet } from './LabelHelpSheet';

function TotalsCard({ totals, extraStats }) {
  if (totals.length + extraStats.length === 1) {
    const [{ code, value }] = totals;
    return (
      <HeroCard title={formatLabelTitle(code)}>
        <HeroFigure value={value} />
      </HeroCard>
    );
  }
  const stats = totals.map(({ code, shortName, value }) => ({
    label: `${code} ${shortName}`,
    value,
  }));
  return (
    <HeroCard>
      <HeroStats stats={[...stats, ...extraStats]} />
    </HeroCard>
  );
}

/**
 * A section's running totals, in cents, for the money labels `codes`. A tap explains each label.
 * `extraStats` are `{ label, value }` figures that are not on the BAS.
 */
export function LabelTotalsCard({ period, codes, extraStats = [] }) {
  const navigation = useNavigation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const summary = summariseTotals(period, period.lineTotals, { roundSummary: false });
  const totals = codes.map(code => ({
    ...getLabel(code),
    value: formatLabelAmount(code, summary),
  }));
  const openHelp = () => setIsHelpOpen(true);

  function openWorking(code) {
    setIsHelpOpen(false);
    navigation.navigate('LabelWorking', { periodId: period.id, code });
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={openHelp}>
        <TotalsCard totals={totals} extraStats={extraStats} />
      </Pressable>
      <Touchable aria-label="What these labels mean" onPress={openHelp} style={styles.helpButton}>
        <Icon source={Info} color="onGradient" size={17} />
      </Touchable>
      {isHelpOpen && (
        <LabelHelpSheet
          totals={totals}
          onSelect={openWorking}
          onDismiss={() => setIsHelpOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  helpButton: {
    alignItems: 'flex-end',
    height: sizes.touchTarget,
    padding: 10,
    position: 'absolute',
    right: 0,
    top: 0,
    width: sizes.touchTarget,
  },
});
