import type { Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsPeerActive } from '../../hooks/useChatState';
import { useStyles } from '../../hooks/useStyles';
import { getConversationIdentity } from '../../lib/chat/conversations';
import { useSession } from '../../state/SessionContext';
import { defineStyles, palette, radius } from '../../theme';
import { UserAvatar } from '../UserAvatar';

type Props = { conversation: Conversation; size?: number };

/** Decorative: the control around it announces the name and the presence. */
export function ChatAvatar({ conversation, size }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { userId } = useSession();
  const isPeerActive = useIsPeerActive(conversation);

  return (
    <View>
      <UserAvatar user={getConversationIdentity(conversation, userId)} size={size} />
      {isPeerActive && <View style={styles.presenceDot} />}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  presenceDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: palette.green,
  },
}));
