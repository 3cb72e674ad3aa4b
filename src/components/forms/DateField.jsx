import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useServices, useToday } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { clampDateToRange } from '../../lib/period-dates';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';
import { useChoiceField } from './use-choice-field';

function ThemedDatePicker(pickerProps) {
  const { DatePicker } = useServices();
  const theme = useTheme();
  return <DatePicker accentColor={theme.colors.primary} isDark={theme.dark} {...pickerProps} />;
}

function DatePrompt({ title, date, onConfirm, onDismiss }) {
  if (Platform.OS === 'android') {
    return <ThemedDatePicker date={date} onChange={onConfirm} onDismiss={onDismiss} />;
  }
  return (
    <PickerSheet
      title={title}
      initialValue={date}
      renderPicker={(value, onChange) => <ThemedDatePicker date={value} onChange={onChange} />}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}

/** Holds an ISO date or `''`. While empty, its picker opens on the day of `period` nearest today. */
export function DateField({ name, label, hint, period, onChange }) {
  const { fieldRef, value, selectValue, error } = useChoiceField({ name, onChange });
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const defaultDate = period ? clampDateToRange(today, period) : today;

  function confirmDate(date) {
    setIsOpen(false);
    selectValue(date);
  }

  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        valueText={value && formatDate(value)}
        placeholder="Choose"
        icon={Calendar}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePrompt
          title={label}
          date={value || defaultDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
