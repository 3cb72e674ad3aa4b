import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { DisclaimerCard } from '../../components/app/DisclaimerCard';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Tile } from '../../components/ui/Tile';
import { useAction } from '../../components/ui/use-action';
import { useRepositories } from '../../contexts/RecordsContext';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/tokens';

const BENEFITS = [
  {
    icon: ShieldCheck,
    title: 'Stays on your phone',
    subtitle: 'No account, no internet, no tracking',
  },
  { icon: Landmark, title: 'ATO rates built in', subtitle: 'Tax tables and fuel tax credit rates' },
  { icon: Heart, title: 'Free', subtitle: 'No ads and no hidden charges' },
];

export function DisclaimerScreen() {
  const { updateSettings } = useRepositories();
  const { runAction } = useAction();
  const acceptDisclaimer = () => runAction(() => updateSettings({ disclaimerAccepted: true }));

  const footer = (
    <ActionBar>
      <Button label="I understand" onPress={acceptDisclaimer} />
    </ActionBar>
  );
  return (
    <ScreenFrame footer={footer}>
      <ScrollBody>
        <View style={styles.introduction}>
          <Logo size={72} />
          <AppText
            role="heading"
            variant="figure"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.headline}
          >
            {'Your BAS,\n'}
            <AppText variant="figure" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              worked out
            </AppText>
          </AppText>
          <AppText color="secondaryText" style={styles.tagline}>
            GST, PAYG and fuel tax credits, ready to copy onto your activity statement.
          </AppText>
        </View>
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, title, subtitle }) => (
            <ListRow key={title} leading={<Tile icon={icon} />} title={title} subtitle={subtitle} />
          ))}
        </View>
      </ScrollBody>
      {/* Outside the scroll view, so that nobody accepts the disclaimer without it on screen. */}
      <View style={styles.disclaimer}>
        <DisclaimerCard maxFontScale={MAX_BAR_FONT_SCALE} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.sm, paddingTop: spacing.xl },
  headline: { marginBottom: spacing.sm, marginTop: 20 },
  tagline: { fontSize: 16, lineHeight: 22 },
  benefits: { marginHorizontal: -spacing.sm },
  disclaimer: { padding: spacing.lg, paddingTop: spacing.sm },
});
