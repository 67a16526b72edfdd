import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { DraftForm } from '../hooks/useDraftForm';
import { confirmDestructiveAction } from '../lib/dialogs';
import { spacing } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ErrorNotice } from './ErrorNotice';

// Leaves room for the focused field's error message above the keyboard.
const KEYBOARD_OFFSET = 56;

type Props<Values> = { draftForm: DraftForm<Values>; children: ReactNode };

/** The scrolling part of a form, under a notice that stays in view after a failed submission. */
export function FormBody<Values>({ draftForm, children }: Props<Values>): ReactElement {
  const { hasFieldErrors, errorMessage, hasDraft, discardDraft, isSubmitting } = draftForm;

  function confirmDiscard(): void {
    confirmDestructiveAction({
      title: 'Discard this draft?',
      message: 'Your unsaved changes will be lost.',
      confirmLabel: 'Discard',
      onConfirm: discardDraft,
    });
  }

  return (
    <>
      <ErrorNotice message={hasFieldErrors ? 'Check the marked fields.' : errorMessage} style={styles.notice} />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View style={[styles.fields, isSubmitting && styles.locked]}>
          {children}
          {hasDraft && (
            <View style={styles.draftRow}>
              <AppText size="small" color="secondaryText">
                Draft saved on this phone
              </AppText>
              <ActionButton
                label="Discard"
                accessibilityLabel="Discard draft"
                variant="text"
                onPress={confirmDiscard}
              />
            </View>
          )}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  fields: { gap: spacing.lg, padding: spacing.lg },
  locked: { pointerEvents: 'none' },
  draftRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
