import type { UserSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { useOwnProfile } from '../../hooks/useAccount';
import { useSafetyMenu } from '../../hooks/useSafetyMenu';
import { getPublicUrlPrefix } from '../../lib/profileLinks';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { IconButton } from '../IconButton';

type Props = { user: UserSummary };

export function ProfileMenuButton({ user: { userId, handle, displayName } }: Props): ReactElement {
  const ownProfile = useOwnProfile();
  const { showMenu, showError } = useOverlay();
  const buildSafetyItems = useSafetyMenu();

  function shareLink(): void {
    // A restricted profile has no publicUrl of its own.
    Share.share({ message: getPublicUrlPrefix(ownProfile.publicUrl) + handle }).catch(showError);
  }

  function openMenu(): void {
    const items: MenuItem[] = [{ label: 'Share link', icon: 'share-outline', onPress: shareLink }];
    if (userId !== ownProfile.userId) {
      items.push(...buildSafetyItems({ targetKind: 'profile', targetId: userId, author: { userId, displayName } }));
    }
    showMenu({ title: displayName, items });
  }

  return <IconButton icon="ellipsis-vertical" label="Profile options" onPress={openMenu} />;
}
