import { profileInputSchema, type Credential, type OwnProfile, type Profession } from '@tiebeam/contracts';
import { fetchAccount } from '../lib/api/profiles';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';
import { useSaveProfile } from './useAccount';
import { useDraftForm, type DraftForm } from './useDraftForm';

type CredentialValues = { name: string; issuer: string; year: string; licenseNumber: string; expiresOn: string | null };

export const EMPTY_CREDENTIAL: CredentialValues = {
  name: '',
  issuer: '',
  year: '',
  licenseNumber: '',
  expiresOn: null,
};

type ProfileValues = {
  photos: DraftPhoto[];
  displayName: string;
  profession: Profession | null;
  headline: string;
  location: string;
  /** Undefined during Onboarding, when the server generates the handle. */
  handle: string | undefined;
  credentials: CredentialValues[];
  isPublic: boolean;
};

export type ProfileForm = DraftForm<ProfileValues>;

function buildCredentialValues({ name, issuer, year, licenseNumber, expiresOn }: Credential): CredentialValues {
  return { name, issuer, year: String(year ?? ''), licenseNumber: licenseNumber ?? '', expiresOn };
}

function buildProfileValues(profile: OwnProfile | null): ProfileValues {
  return {
    photos: profile?.avatarKey ? [{ key: profile.avatarKey }] : [],
    displayName: profile?.displayName ?? '',
    profession: profile?.profession ?? null,
    headline: profile?.headline ?? '',
    location: profile?.location ?? '',
    handle: profile?.handle,
    credentials: profile?.credentials.map(buildCredentialValues) ?? [],
    isPublic: profile?.isPublic ?? true,
  };
}

/** `profile` is null during Onboarding. */
export function useProfileForm(profile: OwnProfile | null, onSaved?: () => void): ProfileForm {
  const { api } = useSession();
  const saveProfile = useSaveProfile();
  return useDraftForm({
    draftName: 'profile',
    initialValues: buildProfileValues(profile),
    fetchLatestValues: async () => buildProfileValues((await fetchAccount(api)).profile),
    async onSubmit(values) {
      await saveProfile.mutateAsync({ input: profileInputSchema.parse(values), photos: values.photos });
      onSaved?.();
    },
  });
}
