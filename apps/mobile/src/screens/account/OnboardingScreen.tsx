import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FormBody } from '../../components/FormBody';
import { BasicProfileFields } from '../../components/profile/BasicProfileFields';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useSignOut } from '../../hooks/useSignOut';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function OnboardingScreen(): ReactElement {
  const navigation = useStackNavigation();
  const draftForm = useProfileForm(null);
  const signOut = useSignOut();

  return (
    <TabScreenLayout
      title="Welcome"
      hasBottomInset
      actions={<ActionButton label="Sign out" variant="header" isBusy={signOut.isPending} onPress={signOut.mutate} />}
    >
      <FormBody draftForm={draftForm}>
        <AppText role="heading" size="heading" weight="semibold">
          Set up your profile
        </AppText>
        <BasicProfileFields form={draftForm.form} />
        <AppText size="small" color="secondaryText">
          Your profile is public, so anyone with your link or QR code can see it. You can make it private in Edit
          profile. Your sign-in e-mail is never shown.
        </AppText>
        <ActionButton label="Create profile" isBusy={draftForm.isSubmitting} onPress={draftForm.submit} />
        <ActionButton
          label="Export or delete my account"
          variant="text"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </FormBody>
    </TabScreenLayout>
  );
}
