import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CodeBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';

/** Explains each of `totals`: a BAS label with its formatted `value`. A row calls `onSelect(code)`. */
export function LabelHelpSheet({ totals, onSelect, onDismiss }) {
  return (
    <Sheet title="What these labels mean" onDismiss={onDismiss}>
      <SheetBody>
        {totals.map(({ code, name, help, value }) => (
          <Fragment key={code}>
            <Divider bold />
            <ListRow
              accessibilityHint="Shows how it is worked out"
              leading={<CodeBadge code={code} />}
              title={name}
              value={value}
              hasChevron
              onPress={() => onSelect(code)}
            />
            <AppText color="secondaryText" style={styles.help}>
              {help}
            </AppText>
          </Fragment>
        ))}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  help: { fontSize: 14, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
