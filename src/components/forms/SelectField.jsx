import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Field, FieldOutline } from './Field';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';
import { useChoiceField } from './use-choice-field';

const EMPTY_OPTION = { value: '', label: 'Choose', enabled: false };

function OptionPicker({ label, options, value, onChange, optionStyle, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={onChange}
      {...pickerProps}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          enabled={option.enabled}
          style={optionStyle}
        />
      ))}
    </Picker>
  );
}

/** The iOS picker is a wheel, so it opens in a sheet. */
function WheelSelect({ label, options, value, onChange, hasError }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderWheel(wheelValue, onWheelChange) {
    return (
      <OptionPicker
        label={label}
        options={options}
        value={wheelValue}
        onChange={onWheelChange}
        itemStyle={styles.wheelItem}
        numberOfLines={2}
      />
    );
  }

  function confirmValue(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={EMPTY_OPTION.label}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          initialValue={value || options[0].value}
          renderPicker={renderWheel}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DropdownSelect({ label, options, value, onChange, hasError }) {
  const styles = useStyles();
  // Android's spinner holds its selection by index, so a choice must not shift the options.
  const [wasInitiallyEmpty] = useState(value === EMPTY_OPTION.value);
  const hasEmptyOption = wasInitiallyEmpty || value === EMPTY_OPTION.value;
  return (
    <FieldOutline hasError={hasError} style={styles.dropdownOutline}>
      <OptionPicker
        label={label}
        options={hasEmptyOption ? [EMPTY_OPTION, ...options] : options}
        value={value}
        onChange={onChange}
        {...Platform.select({ android: { mode: 'dropdown', numberOfLines: 2 } })}
        optionStyle={styles.dropdownOption}
        style={styles.dropdown}
      />
      <View style={styles.chevron}>
        <Icon source={ChevronDown} color="secondaryText" size={18} />
      </View>
    </FieldOutline>
  );
}

/** Each of `options` is `{ value, label }` with a string value. The field holds `''` for no choice. */
export function SelectField({ name, label, hint, options, onChange }) {
  const { fieldRef, value, selectValue, error, isReadOnly } = useChoiceField({ name, onChange });
  const Select = Platform.OS === 'ios' || isReadOnly ? WheelSelect : DropdownSelect;
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error}>
      <Select
        label={label}
        options={options}
        value={value}
        onChange={selectValue}
        hasError={Boolean(error)}
      />
    </Field>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    wheelItem: { color: colors.text, fontSize: 18 },
    dropdownOutline: { overflow: 'hidden', paddingHorizontal: 0 },
    dropdown: {
      backgroundColor: colors.surface,
      borderWidth: 0,
      color: colors.text,
      flex: 1,
      fontFamily: 'System',
      fontSize: 16,
      // Android's spinner pads its own text.
      marginLeft: Platform.select({ android: 0, default: 10 }),
      minHeight: sizes.field - 2,
      minWidth: 0,
    },
    dropdownOption: { backgroundColor: colors.surface, color: colors.text },
    chevron: {
      backgroundColor: colors.surface,
      bottom: 0,
      justifyContent: 'center',
      paddingLeft: 6,
      paddingRight: 14,
      pointerEvents: 'none',
      position: 'absolute',
      right: 0,
      top: 0,
    },
  }),
);
