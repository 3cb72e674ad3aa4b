import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function AboutFooter() {
  const { name, version } = appConfig.expo;
  return (
    <View style={styles.footer}>
      <AppText variant="captionStrong">{`${name} ${version}`}</AppText>
      <AppText variant="caption" color="secondaryText" style={styles.privacy}>
        Nothing leaves your phone unless you share it.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 2, paddingTop: spacing.xs },
  privacy: { textAlign: 'center' },
});
