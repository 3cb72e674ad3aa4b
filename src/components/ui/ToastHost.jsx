import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStylesHook } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';
import { Icon } from './Icon';
import { hideToast, moveToastToTop } from './toasts';
import { Touchable } from './Touchable';

function ToastCard({ message, action, isError }) {
  const styles = useStyles();
  const textColor = isError ? 'error' : 'onToast';

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.card, isError && styles.errorCard]}>
      {isError && <Icon source={CircleAlert} color={textColor} />}
      <AppText color={textColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        // The toast's swipe responder would otherwise cancel a press that moves 2 points.
        <Touchable
          aria-label={action.label}
          cancelable={false}
          onPress={runAction}
          style={styles.action}
        >
          <AppText
            variant="amount"
            color={isError ? textColor : 'toastAction'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function renderToast({ isVisible, type, text1, props }) {
  return (
    isVisible && <ToastCard message={text1} action={props.action} isError={type === 'error'} />
  );
}

const TOAST_CONFIG = { info: renderToast, error: renderToast };

/**
 * Draws toasts clear of the action bar and the Add button. `avoidKeyboard` is off because on iOS it
 * moves a toast, and its Undo, onto the Save button that is pinned above the keyboard.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', moveToastToTop);
    return () => subscription.remove();
  }, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      avoidKeyboard={false}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + sizes.actionBar + FLOATING_BUTTON_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      alignSelf: 'stretch',
      backgroundColor: colors.toast,
      borderRadius: radii.button,
      boxShadow: `0 6px 16px ${colors.raisedShadow}`,
      flexDirection: 'row',
      gap: spacing.md,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
    },
    errorCard: {
      backgroundColor: colors.errorContainer,
      borderColor: colors.error,
      borderWidth: 1,
    },
    message: { flex: 1, paddingVertical: 14 },
    action: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
    },
  }),
);
