import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useToday } from '../../contexts/ServicesContext';
import { LINE_TYPE_DETAILS } from '../lines/line-types';
import { Button } from '../ui/Button';
import { DraftPeriodSheet } from './DraftPeriodSheet';

/** Today is only the calculator's default, so the line's form uses its own default instead. */
function omitDefaultDate(values, today) {
  const { date, ...undatedValues } = values;
  return date === today ? undatedValues : values;
}

/** Asks for a draft period, then opens the form of `lineType` with the calculator's values. */
export function AddToPeriodButton({ lineType }) {
  const navigation = useNavigation();
  const { handleSubmit } = useFormContext();
  const today = useToday();
  const [initialLine, setInitialLine] = useState(null);
  const openSheet = handleSubmit(values => setInitialLine(omitDefaultDate(values, today)));

  function openRoute(routeName, params) {
    setInitialLine(null);
    navigation.navigate(routeName, params);
  }

  function openLineForm(periodId) {
    const { formRoute } = LINE_TYPE_DETAILS[lineType];
    openRoute(formRoute, { periodId, initialLine, isSaveAnnounced: true });
  }

  return (
    <>
      <Button label="Add to period" icon={Plus} tone="primary" onPress={() => openSheet()} />
      {initialLine && (
        <DraftPeriodSheet
          onSelect={openLineForm}
          onNavigate={openRoute}
          onDismiss={() => setInitialLine(null)}
        />
      )}
    </>
  );
}
