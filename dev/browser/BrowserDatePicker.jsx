import { isIsoDate } from '../../src/lib/dates';

// While a year is being typed, the input reports 0002, 0020 and 0202 before 2026.
const MIN_DATE = '1900-01-01';

export function BrowserDatePicker({ date, onChange, accentColor, isDark }) {
  function handleChange({ target: { value } }) {
    if (isIsoDate(value) && value >= MIN_DATE) {
      onChange(value);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={date}
      onChange={handleChange}
      style={{ ...inputStyle, borderColor: accentColor, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}

const inputStyle = {
  alignSelf: 'center',
  background: 'transparent',
  borderRadius: 10,
  borderStyle: 'solid',
  borderWidth: 2,
  boxSizing: 'border-box',
  font: '17px Roboto, system-ui, sans-serif',
  marginBlock: 16,
  padding: 14,
  width: 280,
};
