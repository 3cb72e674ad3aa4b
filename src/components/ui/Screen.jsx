import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { closeScreen } from './close-screen';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

/** A screen of the stack. Its header starts with Back, or with Close when `hasCloseButton`. */
export function Screen({
  title,
  titleLineLimit = 2,
  subtitle,
  hasCloseButton = false,
  headerActions,
  footer,
  children,
}) {
  const navigation = useNavigation();

  const header = (
    <View style={styles.header}>
      <IconButton
        icon={hasCloseButton ? X : ChevronLeft}
        label={hasCloseButton ? 'Close' : 'Back'}
        onPress={() => closeScreen(navigation)}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={titleLineLimit}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {headerActions}
    </View>
  );
  return (
    <ScreenFrame header={header} footer={footer}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingTop: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
});
