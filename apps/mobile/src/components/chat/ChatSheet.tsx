import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { ModalSheet } from '../ModalSheet';
import { ChatThread } from './ChatThread';
import { ChatTitle } from './ChatTitle';
import type { MessageInputComponent } from './MessageInput';

type Props = { conversation: Conversation; onClose(): void };

export function ChatSheet({ conversation, onClose }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useStackNavigation();

  function openFullChat(): void {
    onClose();
    navigation.navigate('Chat', { conversationId: conversation.id });
  }

  return (
    <ModalSheet height="70%" onClose={onClose}>
      <View style={styles.header}>
        <View style={styles.title}>
          <ChatTitle conversation={conversation} variant="sheet" />
        </View>
        <IconButton icon="expand-outline" label="Open full chat" color="link" onPress={openFullChat} />
        <IconButton icon="chevron-down" label="Minimise chat" color="link" onPress={onClose} />
      </View>
      <ChatThread
        conversation={conversation}
        isVisible
        InputComponent={BottomSheetTextInput as MessageInputComponent}
      />
    </ModalSheet>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, marginLeft: spacing.sm },
}));
