import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldOutline } from './Field';
import { useFormBody } from './FormBody';

/** An outlined field that opens a picker. It shows `placeholder` while `valueText` is empty. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = ChevronDown,
  hasError,
  onPress,
}) {
  const { isReadOnly } = useFormBody();
  const text = valueText || placeholder;
  return (
    <Touchable aria-label={`${label}, ${text}`} disabled={isReadOnly} onPress={onPress}>
      <FieldOutline hasError={hasError}>
        <AppText
          color={valueText ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={1.4}
          style={styles.value}
        >
          {text}
        </AppText>
        {!isReadOnly && <Icon source={icon} color="secondaryText" size={18} />}
      </FieldOutline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16, paddingVertical: spacing.sm },
});
