import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnimatedOffset } from './use-animated-offset';

function Underline({ layout }) {
  const styles = useStyles();
  const translateX = useAnimatedOffset(layout.x);
  return (
    <Animated.View
      style={[styles.underline, { transform: [{ translateX }], width: layout.width }]}
    />
  );
}

/** Tabs with a sliding underline. Each of `tabs` is `{ value, label }`. */
export function SectionTabs({ tabs, value, onChange }) {
  const styles = useStyles();
  const [layoutByValue, setLayoutByValue] = useState({});

  function storeLayout(tab, { layout }) {
    setLayoutByValue(layouts => ({ ...layouts, [tab.value]: layout }));
  }

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(tab => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-label={tab.label}
          aria-selected={tab.value === value}
          onLayout={event => storeLayout(tab, event.nativeEvent)}
          onPress={() => onChange(tab.value)}
          style={styles.tab}
        >
          <AppText
            variant="label"
            color={tab.value === value ? 'primary' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {tab.label}
          </AppText>
        </Touchable>
      ))}
      {layoutByValue[value] && <Underline layout={layoutByValue[value]} />}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      borderBottomColor: colors.divider,
      borderBottomWidth: 1,
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
    },
    tab: {
      alignItems: 'center',
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
    },
    underline: {
      backgroundColor: colors.primary,
      borderRadius: 2,
      bottom: 0,
      height: 3,
      left: 0,
      position: 'absolute',
    },
  }),
);
