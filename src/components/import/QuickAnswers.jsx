import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { findGroupQuestion } from '../../lib/import/review/review-sections';
import { listQuickCategories } from '../../lib/import/rules/suggestions';
import { spacing } from '../../theme/tokens';
import { CategorySheet } from '../categories/CategorySheet';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Pill';
import { useAnswerActions } from './use-answer-actions';

const PROMPT_BY_REASON = {
  receiptGst: 'Some may have no GST. What do the receipts show?',
  fees: 'GST is due on the sale before fees. Were any taken out?',
};

/** Shorter than the categories' own names, so that the default chips fit on one line. */
const CHIP_LABEL_BY_CATEGORY_ID = { tradingStock: 'Materials', loanProceeds: 'Loans' };

function listChips(reason, group, actions) {
  const { sendAnswer, selectCategory, openAnswerForm, openCategorySheet } = actions;
  switch (reason) {
    case 'receiptGst':
      return [
        { label: 'Enter the GST', onPress: () => openAnswerForm('receiptGst') },
        {
          label: 'Charges full GST',
          onPress: () => sendAnswer({ type: 'fullGst', chargesFullGst: true }),
        },
        { label: 'No GST', onPress: () => sendAnswer({ type: 'receiptGst', gstCents: 0 }) },
      ];
    case 'fees':
      return [
        { label: 'Enter the fees', onPress: () => openAnswerForm('fees') },
        { label: 'No fees', onPress: () => sendAnswer({ type: 'fees', feeCents: 0 }) },
      ];
    default:
      return [
        ...listQuickCategories(group).map(category => ({
          label: CHIP_LABEL_BY_CATEGORY_ID[category.id] ?? category.shortName,
          onPress: () => selectCategory(category),
        })),
        { label: 'More', onPress: openCategorySheet },
      ];
  }
}

/** The chips that answer the first question of `group`. */
export function QuickAnswers({ group, isDisabled, onAnswer }) {
  const actions = useAnswerActions({ groupKey: group.key }, group, onAnswer);
  const { reason, label } = findGroupQuestion(group);
  const prompt = PROMPT_BY_REASON[reason];
  return (
    <>
      <Divider bold />
      {prompt && (
        <AppText variant="caption" color="secondaryText" style={styles.prompt}>
          {prompt}
        </AppText>
      )}
      <View
        role="group"
        aria-label={`${group.payeeName}: ${label}`}
        aria-busy={actions.isSaving}
        style={[styles.chips, actions.isSaving && styles.saving]}
      >
        {listChips(reason, group, actions).map(chip => (
          <Chip
            key={chip.label}
            accessibilityHint={`For ${group.payeeName}`}
            disabled={isDisabled}
            {...chip}
          />
        ))}
      </View>
      {actions.categorySheetProps && <CategorySheet {...actions.categorySheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  chips: {
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  saving: { opacity: 0.5 },
});
