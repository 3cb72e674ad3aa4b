import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useCallback } from 'react';
import { useFormContext } from 'react-hook-form';
import { formatDate } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { Field } from '../forms/Field';
import { useChoiceField } from '../forms/use-choice-field';
import { useErrorRefresh } from '../forms/use-error-refresh';
import { AmountText } from '../ui/AmountText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { formatWithheld } from './pay-run-options';

const WITHHELD_MAX_WIDTH = 130;
const ICON_BY_STATUS = { selected: SquareCheck, skipped: Square, existing: SquareMinus };

function PayDateRow({ date, status, withheldCents, onToggle }) {
  const title = formatDate(date, 'weekday');
  const isSelected = status === 'selected';
  const isExisting = status === 'existing';
  const withheldText = isSelected && withheldCents !== null ? formatWithheld(withheldCents) : '';
  return (
    <ListRow
      role="checkbox"
      aria-label={isExisting ? `${title}, already entered` : title}
      accessibilityHint={withheldText}
      aria-checked={isSelected}
      disabled={isExisting}
      leading={
        <Icon
          source={ICON_BY_STATUS[status]}
          color={isSelected ? 'primary' : 'secondaryText'}
          size={22}
        />
      }
      title={title}
      titleColor={isSelected ? 'text' : 'secondaryText'}
      trailing={
        isSelected ? (
          <AmountText variant="caption" color="secondaryText" maxWidth={WITHHELD_MAX_WIDTH}>
            {withheldText}
          </AmountText>
        ) : (
          <Badge label={isExisting ? 'Already entered' : 'Left out'} tone="neutral" />
        )
      }
      onPress={() => onToggle(date)}
    />
  );
}

const MemoisedPayDateRow = memo(PayDateRow);

/** A checkbox for each date of `preview`, from `previewRepeatedPay`. It edits `skippedDates`. */
export function PayDatesField({ preview }) {
  const { plannedDates, otherDateCount } = preview;
  const { getValues, setValue } = useFormContext();
  const { fieldRef, error } = useChoiceField({ name: 'skippedDates' });
  useErrorRefresh('skippedDates');
  const toggleDate = useCallback(
    date => {
      const skippedDates = getValues('skippedDates');
      const nextDates = skippedDates.includes(date)
        ? skippedDates.filter(skippedDate => skippedDate !== date)
        : [...skippedDates, date];
      setValue('skippedDates', nextDates, { shouldDirty: true });
    },
    [getValues, setValue],
  );
  const hint =
    plannedDates.length > 0
      ? 'Untick any that had no pay or a different amount.'
      : 'Choose the first pay date to see them.';

  return (
    <>
      <Field ref={fieldRef} label="Pay dates" hint={hint} error={error} />
      {otherDateCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`This employee already has ${formatCount(otherDateCount, 'pay')} between these dates. Check that you aren’t adding any twice.`}
        />
      )}
      {plannedDates.length > 0 && (
        <RowCard>
          {plannedDates.map(plannedDate => (
            <MemoisedPayDateRow key={plannedDate.date} {...plannedDate} onToggle={toggleDate} />
          ))}
        </RowCard>
      )}
    </>
  );
}
