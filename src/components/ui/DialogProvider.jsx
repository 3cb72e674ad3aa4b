import { createContext, use, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './use-keyboard-height';

const DialogContext = createContext(null);

function Dialog({ title, message, choices, cancelLabel = 'Cancel', onClose }) {
  const styles = useStyles();
  // iOS can restore the keyboard after the cancelled back swipe that opened this dialog.
  const paddingBottom = useKeyboardHeight() + spacing.xl;
  return (
    <Overlay
      onDismiss={() => onClose(null)}
      style={[styles.overlay, { paddingBottom }]}
      contentStyle={styles.dialog}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
        <View style={styles.buttons}>
          {choices.map(({ value, label, tone }) => (
            <Button key={label} label={label} tone={tone} onPress={() => onClose(value)} />
          ))}
          <Button label={cancelLabel} tone="neutral" onPress={() => onClose(null)} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const dialogs = useMemo(() => {
    function requestChoice(options) {
      return new Promise(resolve => setRequest({ options, resolve }));
    }
    async function requestConfirmation({ confirmLabel, isDestructive = false, ...options }) {
      const choice = {
        value: true,
        label: confirmLabel,
        tone: isDestructive ? 'filledError' : 'filled',
      };
      return (await requestChoice({ ...options, choices: [choice] })) === true;
    }
    return { requestChoice, requestConfirmation };
  }, []);

  // A replaced dialog resolves as cancelled, so that its caller does not stay busy.
  useEffect(() => () => request?.resolve(null), [request]);

  function closeDialog(value) {
    setRequest(null);
    request.resolve(value);
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {request && <Dialog {...request.options} onClose={closeDialog} />}
    </DialogContext>
  );
}

/**
 * Returns two async functions that take `{ title, message, cancelLabel }` and:
 * - `requestChoice({ choices: [{ value, label, tone }] })` gives the value, or null on cancel.
 * - `requestConfirmation({ confirmLabel, isDestructive })` gives a boolean.
 */
export function useDialogs() {
  return use(DialogContext);
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    overlay: { alignItems: 'center', padding: spacing.xl },
    dialog: {
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
      flexShrink: 1,
      maxWidth: 400,
      width: '100%',
    },
    content: { gap: spacing.sm, padding: 20 },
    title: { fontSize: 20, lineHeight: 26 },
    buttons: { gap: spacing.sm, marginTop: spacing.md },
  }),
);
