import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStylesHook } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Reveals Delete on a left swipe. It closes when a list recycles it for another `itemId`. */
export function SwipeToDelete({ itemId, onDelete, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [renderedItemId, setRenderedItemId] = useState(itemId);
  if (renderedItemId !== itemId) {
    setRenderedItemId(itemId);
    setIsSwiped(false);
  }
  useLayoutEffect(() => swipeableRef.current.reset(), [itemId]);
  // Swipeable rebuilds its gestures and their worklets whenever one of these changes.
  const showButton = useCallback(() => setIsSwiped(true), []);
  const hideButton = useCallback(() => setIsSwiped(false), []);

  function renderDeleteAction() {
    return (
      <View style={styles.action}>
        {isSwiped && (
          <Touchable aria-label="Delete" onPress={onDelete} style={styles.button}>
            <Icon source={Trash} color="onError" />
            <AppText variant="badge" color="onError" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={showButton}
      onSwipeableClose={hideButton}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface },
    action: { width: 84 },
    button: {
      alignItems: 'center',
      backgroundColor: colors.error,
      flex: 1,
      gap: 2,
      justifyContent: 'center',
    },
  }),
);
