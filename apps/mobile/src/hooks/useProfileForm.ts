import { profileInputSchema, type OwnProfile, type Profession } from '@tiebeam/contracts';
import type { DraftPhoto } from '../types/photos';
import { useSaveProfile } from './useAccount';
import { useDraftForm, type DraftForm } from './useDraftForm';

export const EMPTY_CREDENTIAL = { name: '', issuer: '', year: '' };

type ProfileValues = {
  photos: DraftPhoto[];
  displayName: string;
  profession: Profession | null;
  headline: string;
  location: string;
  /** Undefined during Onboarding, when the server generates the handle. */
  handle: string | undefined;
  credentials: (typeof EMPTY_CREDENTIAL)[];
  isPublic: boolean;
};

export type ProfileForm = DraftForm<ProfileValues>;

function buildInitialValues(profile: OwnProfile | null): ProfileValues {
  return {
    photos: profile?.avatarKey ? [{ key: profile.avatarKey }] : [],
    displayName: profile?.displayName ?? '',
    profession: profile?.profession ?? null,
    headline: profile?.headline ?? '',
    location: profile?.location ?? '',
    handle: profile?.handle,
    credentials:
      profile?.credentials.map((credential) => ({ ...credential, year: String(credential.year ?? '') })) ?? [],
    isPublic: profile?.isPublic ?? true,
  };
}

/** `profile` is null during Onboarding. */
export function useProfileForm(profile: OwnProfile | null, onSaved?: () => void): ProfileForm {
  const saveProfile = useSaveProfile();
  return useDraftForm({
    draftName: 'profile',
    initialValues: buildInitialValues(profile),
    async onSubmit(values) {
      await saveProfile.mutateAsync({ input: profileInputSchema.parse(values), photos: values.photos });
      onSaved?.();
    },
  });
}
