import { LIMITS } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { FormInput } from '../../components/FormInput';
import { FormScreenLayout } from '../../components/FormScreenLayout';
import { Panel } from '../../components/Panel';
import { BasicProfileFields } from '../../components/profile/BasicProfileFields';
import { CredentialFields } from '../../components/profile/CredentialFields';
import { SwitchItem } from '../../components/SwitchItem';
import { useOwnProfile } from '../../hooks/useAccount';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useProfileForm } from '../../hooks/useProfileForm';
import { bindInput } from '../../hooks/useSubmitForm';

const HANDLE_HINT =
  `Your link and QR code contain your username. After a change, old links and printed codes work for ${LIMITS.handleRedirectDays} days. ` +
  `You can change it ${LIMITS.handleChangeCount} times in ${LIMITS.handleChangeWindowDays} days.`;

const PRIVACY_HINT =
  'When this is off, only people you follow who follow you back, and members of your Chapters, see your profile. ' +
  'Everyone else sees your name, username and photo.';

export function EditProfileScreen(): ReactElement {
  const draftForm = useProfileForm(useOwnProfile(), useCloseScreen());
  const { form } = draftForm;

  return (
    <FormScreenLayout title="Edit profile" draftForm={draftForm}>
      <BasicProfileFields form={form} />
      <form.Field name="handle">
        {(field) => (
          <FormInput
            label="Username"
            {...bindInput(field)}
            hint={HANDLE_HINT}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <CredentialFields form={form} />
      <Panel title="Privacy">
        <form.Field name="isPublic">
          {(field) => (
            <SwitchItem
              label="Public profile"
              detail={PRIVACY_HINT}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </Panel>
    </FormScreenLayout>
  );
}
