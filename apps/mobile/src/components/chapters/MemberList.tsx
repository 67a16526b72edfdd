import type { Chapter, ChapterMember } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useChapterMembers } from '../../hooks/useChapterMembers';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSession } from '../../state/SessionContext';
import { EmptyListView } from '../EmptyListView';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../FloatingButton';
import { PersonItem } from '../PersonItem';
import { MemberMenuButton } from './MemberMenuButton';
import { SectionedList } from './SectionedList';

function getSectionTitle({ state, role }: ChapterMember): string {
  if (state === 'invited') return 'Invited';
  return role === 'admin' ? 'Admins' : 'Members';
}

/** `onRefresh` refetches `chapter`, whose role and member count change with the list. */
type Props = { chapter: Chapter; onRefresh(): Promise<unknown> };

export function MemberList({ chapter, onRefresh }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useSession();
  const membersQuery = useChapterMembers(chapter.id);
  const isAdmin = chapter.role === 'admin';
  const isOnlyMember = membersQuery.data?.pages[0]?.items.length === 1;

  function openInvitations(): void {
    navigation.navigate('InviteToChapter', { chapterId: chapter.id });
  }

  const invitationPrompt = (
    <EmptyListView
      icon="people-outline"
      title="Bring in your team"
      message="Find people by name, or paste a whole list of usernames."
      action={{ label: 'Invite members', onPress: openInvitations }}
    />
  );

  return (
    <>
      <SectionedList
        query={membersQuery}
        keyExtractor={(member) => member.userId}
        getSectionTitle={getSectionTitle}
        renderRow={(member) => (
          <PersonItem
            user={member}
            details={[member.headline || `@${member.handle}`]}
            accessory={isAdmin && member.userId !== userId && <MemberMenuButton member={member} />}
            onPress={() => navigation.navigate('Profile', { userId: member.userId })}
          />
        )}
        emptyView={invitationPrompt}
        footer={isOnlyMember && invitationPrompt}
        onRefresh={onRefresh}
        contentContainerStyle={FLOATING_BUTTON_INSET}
      />
      {isAdmin && <FloatingButton icon="person-add-outline" label="Invite people" onPress={openInvitations} />}
    </>
  );
}
