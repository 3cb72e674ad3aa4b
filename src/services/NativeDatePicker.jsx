import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { toIsoDate, toLocalNoon } from '../lib/dates';

// The library's Android component reopens its dialog, and resets the selection, whenever a
// callback prop changes identity. The imperative API opens it once.
function AndroidDateDialog({ date, onChange, onDismiss }) {
  const handleChange = useEffectEvent(pickedDate => onChange(toIsoDate(pickedDate)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getInitialValue = useEffectEvent(() => toLocalNoon(date));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      onValueChange: (_event, pickedDate) => handleChange(pickedDate),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function InlineCalendar({ date, onChange, accentColor, isDark }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(date)}
      onValueChange={(_event, pickedDate) => onChange(toIsoDate(pickedDate))}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.calendar}
    />
  );
}

/**
 * `date` and the argument of `onChange` are ISO dates. On Android this is the system dialog, which
 * opens on mount and calls `onChange` or `onDismiss` once. On iOS it is an inline calendar, which
 * calls `onChange` for each change of day, month or year, and not for a tap on the selected day.
 */
export function NativeDatePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
