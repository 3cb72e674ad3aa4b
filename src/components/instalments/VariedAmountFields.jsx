import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useFormContext } from 'react-hook-form';
import { useBusinessPeriods } from '../../contexts/RecordsContext';
import { formatCents, formatDollars, formatFieldAmount } from '../../lib/money';
import { amountSchema, parseOrNull } from '../../lib/schemas/field-schemas';
import {
  getYearToDatePercent,
  suggestVariedAmount,
  sumEarlierInstalments,
} from '../../lib/tax/instalments';
import { useFormBody } from '../forms/FormBody';
import { MoneyField } from '../forms/TextField';
import { Banner } from '../ui/Banner';
import { getLabelFieldProps } from './label-field-props';

function VariedAmountSuggestion(inputs) {
  const { setValue } = useFormContext();
  const suggestedCents = suggestVariedAmount(inputs);
  const yearPercent = getYearToDatePercent(inputs.endDate);

  function applySuggestion() {
    setValue('variedAmount', formatFieldAmount(suggestedCents), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Banner
      icon={Lightbulb}
      message={`${yearPercent}% of your estimate, less the instalments so far`}
      actionLabel={`Use ${formatDollars(suggestedCents)}`}
      onPress={applySuggestion}
    />
  );
}

/** T8, the instalments so far and T9, with the T9 that the first two suggest. */
export function VariedAmountFields({ period, values }) {
  const { isReadOnly } = useFormBody();
  const earlierCents = sumEarlierInstalments(period, useBusinessPeriods(period.businessId));
  const estimatedAnnualTax = parseOrNull(amountSchema, values.estimatedAnnualTax);
  const instalmentsSoFar =
    values.instalmentsSoFar.trim() === ''
      ? earlierCents
      : parseOrNull(amountSchema, values.instalmentsSoFar);

  return (
    <>
      <MoneyField {...getLabelFieldProps('T8')} nextFieldName="instalmentsSoFar" />
      <MoneyField
        name="instalmentsSoFar"
        label="Instalments so far this year"
        hint={`Tallyroo has ${formatCents(earlierCents)} since 1 July, after credits. Change it if some earlier quarters aren’t in the app.`}
        placeholder={formatFieldAmount(earlierCents)}
        nextFieldName="variedAmount"
      />
      {estimatedAnnualTax !== null && instalmentsSoFar !== null && !isReadOnly && (
        <VariedAmountSuggestion
          endDate={period.endDate}
          estimatedAnnualTax={estimatedAnnualTax}
          instalmentsSoFar={instalmentsSoFar}
        />
      )}
      <MoneyField {...getLabelFieldProps('T9')} />
    </>
  );
}
