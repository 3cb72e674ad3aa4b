import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function SectionHeading({ children, style }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="secondaryText"
      style={[styles.heading, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
