import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { formatCents, formatPlainAmount } from '../../lib/money';
import { sizes } from '../../theme/tokens';
import { HeroCard, HeroFigure, HeroStats } from '../ui/HeroCard';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';

/** Formats a calculator's number, in cents by default. Null gives a dash, since unknown is not zero. */
export function formatResult(value, formatValue = formatCents) {
  return value === null ? '—' : formatValue(value);
}

/** A calculator's answer with its Copy button. `cents` is null until there is an answer. */
export function ResultCard({ title, cents, stats }) {
  const { copyText } = useServices();
  const { runAction } = useAction();

  async function copyResult() {
    await copyText(formatPlainAmount(cents));
    showToast(`Copied ${formatCents(cents)}`);
  }

  const copyButton =
    cents === null ? (
      <View style={styles.buttonSpace} />
    ) : (
      <IconButton
        icon={Copy}
        label="Copy result"
        color="onGradient"
        onPress={() => runAction(copyResult, 'Couldn’t copy. Try again.')}
      />
    );
  return (
    <HeroCard title={title} action={copyButton}>
      <HeroFigure value={formatResult(cents)} />
      <HeroStats stats={stats} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Keeps the card's height the same when the first digit is typed.
  buttonSpace: { height: sizes.touchTarget },
});
