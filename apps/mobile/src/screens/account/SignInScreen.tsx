import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormInput } from '../../components/FormInput';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import { useSignIn } from '../../hooks/useSignIn';
import { bindInput, useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { requestCode } = useSignIn();
  const { form, submit, isSubmitting, errorMessage } = useSubmitForm({
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => navigation.navigate('SignInCode', { email: await requestCode(email) }),
  });

  return (
    <SignInLayout
      title="Sign in"
      explanation="We'll e-mail you a six-digit code. New here? The same code creates your account."
    >
      <form.Field name="email">
        {(field) => (
          <FormInput
            label="E-mail"
            {...bindInput(field)}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <ErrorNotice message={errorMessage} />
      <ActionButton label="Send code" isBusy={isSubmitting} onPress={submit} />
    </SignInLayout>
  );
}
