import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { DeferredContent } from '../ui/DeferredContent';
import { Screen } from '../ui/Screen';
import { useAction } from '../ui/use-action';
import { FormBody } from './FormBody';

/** At the default text size, a shorter window has no room for fields above a pinned result. */
const MIN_HEIGHT_FOR_PINNED_RESULT = 700;
const PINNED_RESULT_HEIGHT = 78;

/**
 * A screen for `form`, with Save pinned above the keyboard. `onSave(values)` receives the schema's
 * output; if it rejects, a toast shows and the form keeps its values. `secondarySave` is an optional
 * `{ label, onSave }`. `result` is an optional element that stays in view above Save where there is
 * room, and otherwise follows the fields. Other props go to `Screen`.
 */
export function FormScreen({
  form,
  onSave,
  saveLabel = 'Save',
  secondarySave,
  isReadOnly = false,
  result,
  children,
  ...screenProps
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { runAction, isRunning } = useAction();
  const { height, fontScale } = useWindowDimensions();
  const isResultPinned =
    Boolean(result) && !isReadOnly && height / fontScale >= MIN_HEIGHT_FOR_PINNED_RESULT;

  async function submitForm(saveValues) {
    // A saved form can still be tapped while it slides away.
    if (navigation.isFocused()) {
      await runAction(form.handleSubmit(values => saveValues(values)));
    }
  }

  const footer = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      {isResultPinned && <View style={styles.result}>{result}</View>}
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
      <DeferredContent placeholder={null}>
        <FormBody
          form={form}
          isReadOnly={isReadOnly}
          extraClearance={isResultPinned ? PINNED_RESULT_HEIGHT : 0}
        >
          {children}
          {!isResultPinned && result}
        </FormBody>
      </DeferredContent>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    result: {
      backgroundColor: colors.background,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
  }),
);
