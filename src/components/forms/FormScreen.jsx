import { useNavigation } from '@react-navigation/native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { useAction } from '../ui/use-action';
import { FormBody } from './FormBody';

/**
 * A screen for `form`, with Save pinned above the keyboard. `onSave(values)` receives the schema's
 * output; if it rejects, a toast shows and the form keeps its values. `secondarySave` is an optional
 * `{ label, onSave }`. Other props go to `Screen`.
 */
export function FormScreen({
  form,
  onSave,
  saveLabel = 'Save',
  secondarySave,
  isReadOnly = false,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { runAction, isRunning } = useAction();

  async function submitForm(saveValues) {
    // A saved form can still be tapped while it slides away.
    if (navigation.isFocused()) {
      await runAction(form.handleSubmit(values => saveValues(values)));
    }
  }

  const footer = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar>
        {secondarySave && (
          <Button
            label={secondarySave.label}
            tone="primary"
            onPress={() => submitForm(secondarySave.onSave)}
          />
        )}
        <Button label={saveLabel} isBusy={isRunning} onPress={() => submitForm(onSave)} />
      </ActionBar>
    </KeyboardStickyView>
  );
  return (
    <Screen hasCloseButton footer={isReadOnly ? null : footer} {...screenProps}>
      <FormBody form={form} isReadOnly={isReadOnly}>
        {children}
      </FormBody>
    </Screen>
  );
}
