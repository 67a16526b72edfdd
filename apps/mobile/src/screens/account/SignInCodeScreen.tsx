import { LIMITS, signInCodeSchema } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormInput } from '../../components/FormInput';
import { SignInLayout } from '../../components/signIn/SignInLayout';
import { useSignIn } from '../../hooks/useSignIn';
import { bindInput, useSubmitForm } from '../../hooks/useSubmitForm';
import { useOverlay } from '../../state/OverlayContext';
import { textSizes } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { requestCode, submitCode } = useSignIn();
  const { showToast, showError } = useOverlay();
  const [isResending, setIsResending] = useState(false);
  const { form, submit, isSubmitting, errorMessage } = useSubmitForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => submitCode(email, code),
  });

  function changeCode(code: string): void {
    form.setFieldValue('code', code);
    if (signInCodeSchema.safeParse(code).success) submit();
  }

  function resendCode(): void {
    setIsResending(true);
    void requestCode(email)
      .then(() => showToast('We sent a new code.'), showError)
      .finally(() => setIsResending(false));
  }

  return (
    <SignInLayout
      title="Check your e-mail"
      explanation={`We sent a six-digit code to ${email}. It works for ${LIMITS.signInCodeMinutes} minutes.`}
    >
      <form.Field name="code">
        {(field) => (
          <FormInput
            label="Code"
            {...bindInput(field)}
            onChangeText={changeCode}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.code}
          />
        )}
      </form.Field>
      <ErrorNotice message={errorMessage} />
      <ActionButton label="Sign in" isBusy={isSubmitting} onPress={submit} />
      <View style={styles.links}>
        <ActionButton label="Resend code" variant="text" isDisabled={isResending} onPress={resendCode} />
        <ActionButton label="Change e-mail" variant="text" onPress={navigation.goBack} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: textSizes.title.fontSize, letterSpacing: 8, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
