import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { DraftForm } from '../hooks/useDraftForm';
import { spacing } from '../theme';
import { DraftNotice } from './DraftNotice';
import { ErrorNotice } from './ErrorNotice';

// Leaves room for the focused field's error message above the keyboard.
const KEYBOARD_OFFSET = 56;

type Props<Values> = { draftForm: DraftForm<Values>; children: ReactNode };

/** The scrolling part of a form, under a notice that stays in view after a failed submission. */
export function FormBody<Values>({ draftForm, children }: Props<Values>): ReactElement {
  const { hasFieldErrors, errorMessage, hasDraft, discardDraft, isSubmitting } = draftForm;

  return (
    <>
      <ErrorNotice message={hasFieldErrors ? 'Check the marked fields.' : errorMessage} style={styles.notice} />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View style={[styles.fields, isSubmitting && styles.locked]}>
          {children}
          {hasDraft && <DraftNotice onDiscard={discardDraft} />}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  fields: { gap: spacing.lg, padding: spacing.lg },
  locked: { pointerEvents: 'none' },
});
