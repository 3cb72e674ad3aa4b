import { createContext, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { hideToast } from './toasts';

const OverlayCountContext = createContext(null);

/** Hosts overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/**
 * A backdrop and its content, shown while mounted. Android's Back calls `onDismiss`.
 *
 * It is a portal and not a native modal, because on iOS a native modal covers toasts and blocks the
 * share sheet while it closes. Its content cannot read a screen's contexts (navigation, form), and a
 * text field in it must keep its value in a component that is also in it.
 */
export function Overlay({ onDismiss, style, contentStyle, children }) {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    // The keyboard or an earlier toast would cover the overlay's buttons.
    Keyboard.dismiss();
    hideToast();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={style}
        contentContainerStyle={contentStyle}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
