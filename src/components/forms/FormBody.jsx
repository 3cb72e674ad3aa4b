import { createContext, use, useMemo, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme/tokens';

/** Room between the caret and the keyboard for the field's message and the pinned Save. */
const CARET_CLEARANCE = sizes.actionBar + 48;

const FormBodyContext = createContext(null);

/**
 * Provides `form` to the fields in `children`, and scrolls them clear of the keyboard.
 * `extraClearance` is the height, in points, of anything else that is pinned above Save.
 */
export function FormBody({ form, isReadOnly = false, extraClearance = 0, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const contextValue = useMemo(() => {
    function scrollToView(view) {
      view.measureLayout(contentRef.current, (left, top) => scrollRef.current.scrollTo({ y: top }));
    }
    return { isReadOnly, scrollToView };
  }, [isReadOnly]);

  return (
    <FormProvider {...form}>
      <FormBodyContext value={contextValue}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={isReadOnly ? 0 : undefined}
          bottomOffset={CARET_CLEARANCE + extraClearance}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.fields, { paddingBottom: extraClearance }]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      </FormBodyContext>
    </FormProvider>
  );
}

/** Returns `{ isReadOnly, scrollToView(view) }` of the enclosing `FormBody`. */
export function useFormBody() {
  return use(FormBodyContext);
}

const styles = StyleSheet.create({
  content: {
    paddingBottom: sizes.actionBar + spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  fields: { gap: spacing.lg },
});
