import { TextInput } from 'react-native';
import { isIsoDate } from '../../src/lib/dates';

/** Calls `onChange` when its text is a complete ISO date. */
export function FakeDatePicker({ date, onChange }) {
  function handleChangeText(text) {
    if (isIsoDate(text)) {
      onChange(text);
    }
  }

  return (
    <TextInput
      accessibilityLabel="Date picker"
      defaultValue={date}
      onChangeText={handleChangeText}
    />
  );
}
