import type { Profile } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useAuthoredRecommendation } from '../../hooks/useRecommendations';
import { listContactLinks, type ContactLink } from '../../lib/contactLinks';
import { useOverlay } from '../../state/OverlayContext';
import { spacing } from '../../theme';
import { ActionItem } from '../ActionItem';
import { BusinessCard } from '../card/BusinessCard';
import { ModalSheet } from '../ModalSheet';
import { ActionTiles, type TileAction } from '../profile/ActionTiles';
import { RecommendSheet } from '../recommendations/RecommendSheet';
import { ConnectButtons } from './ConnectButtons';

// A fifth tile would be narrower than "Recommend". The Card sheet lists every contact link.
const MAX_CONTACT_TILE_COUNT = 2;

type Props = { profile: Profile };

/** The actions on another member's profile, and the sheets that they open. */
export function MemberProfileActions({ profile }: Props): ReactElement {
  const { showToast } = useOverlay();
  const { data: recommendation = null } = useAuthoredRecommendation(profile.userId);
  const [openSheet, setOpenSheet] = useState<'card' | 'recommend' | null>(null);
  const contactLinks = listContactLinks(profile.card);

  function openLink({ url, text }: ContactLink): void {
    Linking.openURL(url).catch(() => showToast(`Could not open ${text}`));
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const actions: TileAction[] = [
    ...contactLinks
      .slice(0, MAX_CONTACT_TILE_COUNT)
      .map((link): TileAction => ({ ...link, onPress: () => openLink(link) })),
    { label: 'Card', icon: 'id-card-outline', onPress: () => setOpenSheet('card') },
    { label: 'Recommend', icon: 'thumbs-up-outline', onPress: () => setOpenSheet('recommend') },
  ];

  return (
    <>
      <ConnectButtons person={profile} />
      <ActionTiles actions={actions} />
      {openSheet === 'card' && (
        <ModalSheet onClose={closeSheet}>
          <View style={styles.card}>
            <BusinessCard card={profile.card} />
          </View>
          {contactLinks.map((link) => (
            <ActionItem
              key={link.label}
              icon={link.icon}
              label={link.text}
              detail={link.label}
              onPress={() => openLink(link)}
            />
          ))}
        </ModalSheet>
      )}
      {openSheet === 'recommend' && (
        <RecommendSheet
          key={recommendation?.id}
          subject={profile}
          recommendation={recommendation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm, paddingBottom: spacing.lg } });
