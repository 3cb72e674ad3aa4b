import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';
import { useRepositories } from '../../contexts/RecordsContext';
import { useToday } from '../../contexts/ServicesContext';
import { useRoundSummary } from '../../contexts/use-period-summary';
import { describeNextStatement } from '../../lib/home/statement-text';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { HeroCard, HeroFigure } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useAction } from '../ui/use-action';

/** Opens the overview's next statement, and first creates its period if there is none. */
export function NextStatementCard({ overview: { business, nextStatement } }) {
  const navigation = useNavigation();
  const { createPeriod } = useRepositories();
  const { runAction } = useAction();
  const today = useToday();
  const roundSummary = useRoundSummary();
  const { title, tag, figure, figureSuffix, detail, dueText, actionLabel } = describeNextStatement(
    nextStatement,
    { today, roundSummary },
  );

  async function openStatement() {
    const { type, period, periodRange } = nextStatement;
    const { id: periodId, status } =
      period ?? (await createPeriod({ businessId: business.id, ...periodRange }));
    if (status === 'finalised') {
      navigation.navigate('Summary', { periodId });
    } else {
      navigation.navigate('Workspace', { periodId, section: type === 'ias' ? 'wages' : 'gst' });
    }
  }

  const figureText = figureSuffix ? `${figure} ${figureSuffix}` : figure;
  return (
    <Touchable
      aria-label={[
        title,
        `${business.name} · ${detail}`,
        figureText,
        dueText,
        tag,
        actionLabel,
      ].join(', ')}
      onPress={() => runAction(openStatement)}
    >
      <HeroCard title={title} tag={tag}>
        <View importantForAccessibility="no-hide-descendants">
          <HeroFigure value={figure} suffix={figureSuffix} />
          <View style={styles.subject}>
            <AppText color="onGradient" numberOfLines={1}>{`${business.name} ·`}</AppText>
            <AppText color="onGradient">{detail}</AppText>
          </View>
        </View>
        <View style={styles.footer}>
          <View style={styles.footerItem}>
            <Icon source={CalendarClock} color="onGradient" size={18} />
            <AppText variant="label" color="onGradient" style={styles.footerText}>
              {dueText}
            </AppText>
          </View>
          <View style={styles.footerItem}>
            <AppText variant="label" color="onGradient" style={styles.footerText}>
              {actionLabel}
            </AppText>
            <Icon source={ArrowRight} color="onGradient" size={18} />
          </View>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  subject: { columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  footerItem: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  footerText: { flexShrink: 1 },
});
