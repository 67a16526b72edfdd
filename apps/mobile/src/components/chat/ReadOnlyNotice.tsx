import type { Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBlockedUsers, useUnblockUser } from '../../hooks/useBlocks';
import { useStyles } from '../../hooks/useStyles';
import { findPeer } from '../../lib/chat/conversations';
import { useSession } from '../../state/SessionContext';
import { defineStyles, spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';

type Props = { conversation: Conversation };

/** Replaces the input after a block in either direction, or after the other user's account is deleted. */
export function ReadOnlyNotice({ conversation }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { confirmUnblock, pendingUserId } = useUnblockUser();
  const peer = findPeer(conversation, useSession().userId);
  const blockedUsers = useBlockedUsers().data?.pages.flatMap((page) => page.items) ?? [];
  const blockedPeer = blockedUsers.find(({ userId }) => userId === peer?.userId);

  return (
    <View style={styles.notice}>
      <AppText size="small" color="secondaryText" isCentered>
        {blockedPeer ? 'You blocked this person.' : 'You can no longer send messages in this chat.'}
      </AppText>
      {blockedPeer && (
        <ActionButton
          label="Unblock"
          variant="outlined"
          isBusy={pendingUserId !== null}
          onPress={() => confirmUnblock(blockedPeer)}
        />
      )}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  notice: { gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
