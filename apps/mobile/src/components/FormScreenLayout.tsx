import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { DraftForm } from '../hooks/useDraftForm';
import { ActionButton } from './ActionButton';
import { FormBody } from './FormBody';
import { StackScreenLayout } from './StackScreenLayout';

type Props<Values> = {
  title: string;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  draftForm: DraftForm<Values>;
  /** Stays in view above the scrolling fields. */
  pinnedContent?: ReactNode;
  children: ReactNode;
};

export function FormScreenLayout<Values>({
  title,
  submitLabel = 'Save',
  isSubmitDisabled,
  draftForm,
  pinnedContent,
  children,
}: Props<Values>): ReactElement {
  function submitForm(): void {
    Keyboard.dismiss();
    draftForm.submit();
  }

  return (
    <StackScreenLayout
      title={title}
      actions={
        <ActionButton
          label={submitLabel}
          variant="header"
          isBusy={draftForm.isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={submitForm}
        />
      }
    >
      {pinnedContent}
      <FormBody draftForm={draftForm}>{children}</FormBody>
    </StackScreenLayout>
  );
}
