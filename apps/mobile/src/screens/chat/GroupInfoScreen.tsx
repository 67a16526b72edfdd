import { isAllowedByPolicy } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { GroupActionPanel } from '../../components/chat/GroupActionPanel';
import { GroupMemberPanel } from '../../components/chat/GroupMemberPanel';
import { GroupPolicyPanel } from '../../components/chat/GroupPolicyPanel';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { UserAvatar } from '../../components/UserAvatar';
import { useConversation } from '../../hooks/useConversations';
import { findParticipant, getConversationIdentity } from '../../lib/chat/conversations';
import { getVisibleData } from '../../lib/queryData';
import { useSession } from '../../state/SessionContext';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function GroupInfoScreen({ navigation, route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { userId } = useSession();
  const conversationQuery = useConversation(route.params.conversationId);
  const conversation = getVisibleData(conversationQuery);
  const viewer = conversation && findParticipant(conversation, userId);

  if (!viewer) return <QueryStatusScreen title="Group info" query={conversationQuery} />;

  const identity = getConversationIdentity(conversation, userId);
  const { id: conversationId, name, photoKey } = conversation;
  const editButton = (
    <ActionButton
      label="Edit"
      accessibilityLabel="Edit group"
      variant="header"
      onPress={() => navigation.navigate('EditGroup', { conversationId, name, photoKey })}
    />
  );
  return (
    <StackScreenLayout
      title="Group info"
      actions={isAllowedByPolicy(conversation.editPolicy, viewer.role) && editButton}
    >
      <ScrollView contentContainerStyle={styles.sections}>
        <View style={styles.identity}>
          <UserAvatar user={identity} size={88} />
          <AppText size="title" weight="bold" isCentered>
            {identity.displayName}
          </AppText>
        </View>
        <GroupMemberPanel conversation={conversation} viewer={viewer} />
        <GroupPolicyPanel conversation={conversation} isEditable={viewer.role === 'admin'} />
        <GroupActionPanel conversation={conversation} viewer={viewer} />
      </ScrollView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, padding: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.md },
});
