import Calculator from 'lucide-react-native/icons/calculator';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { TabBarBackground } from './TabBarBackground';

const RAISED_BUTTON_SIZE = 56;

const TAB_BY_ROUTE_NAME = {
  Home: { label: 'Home', icon: House },
  Calculator: { label: 'Quick calculator', icon: Calculator, isRaised: true },
  Settings: { label: 'Settings', icon: Settings },
};

function Tab({ label, icon, isRaised, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isRaised && styles.raisedTab]}
    >
      {isRaised ? (
        <View style={styles.raisedButton}>
          <Icon source={icon} color="onPrimary" size={26} />
        </View>
      ) : (
        <Icon source={icon} color={color} size={24} />
      )}
      <AppText
        variant="badge"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={!isSelected && styles.idleLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabBarBackground height={sizes.tabBar + insets.bottom} />
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          {...TAB_BY_ROUTE_NAME[route.name]}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      alignItems: 'flex-end',
      bottom: 0,
      flexDirection: 'row',
      left: 0,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: 0,
    },
    tab: {
      alignItems: 'center',
      flex: 1,
      gap: spacing.xs,
      height: sizes.tabBar,
      justifyContent: 'flex-end',
      paddingBottom: spacing.sm,
    },
    raisedTab: { flex: 1.2, gap: spacing.md, height: sizes.tabBar + RAISED_BUTTON_SIZE / 2 },
    raisedButton: {
      alignItems: 'center',
      backgroundColor: colors.primary,
      borderRadius: radii.pill,
      boxShadow: `0 4px 10px ${colors.raisedShadow}`,
      height: RAISED_BUTTON_SIZE,
      justifyContent: 'center',
      width: RAISED_BUTTON_SIZE,
    },
    idleLabel: { fontWeight: '500' },
  }),
);
