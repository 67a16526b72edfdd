import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ChapterMenuButton } from '../../components/chapters/ChapterMenuButton';
import { ChapterHeading } from '../../components/chapters/ChapterHeading';
import { EventList } from '../../components/chapters/EventList';
import { FileList } from '../../components/chapters/FileList';
import { InvitationCard } from '../../components/chapters/InvitationCard';
import { MemberList } from '../../components/chapters/MemberList';
import { EmptyListView } from '../../components/EmptyListView';
import { ChapterPostList } from '../../components/posts/ChapterPostList';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { TabStrip } from '../../components/TabStrip';
import { useChapter } from '../../hooks/useChapters';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { getVisibleData } from '../../lib/queryData';
import type { ScreenProps } from '../../types/navigation';
import type { ChapterTab } from '../../types/routes/chapters';

const TAB_OPTIONS: { value: ChapterTab; label: string }[] = [
  { value: 'posts', label: 'Posts' },
  { value: 'members', label: 'Members' },
  { value: 'files', label: 'Files' },
  { value: 'events', label: 'Events' },
];

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>): ReactElement {
  const { chapterId, tab = 'posts' } = route.params;
  const closeScreen = useCloseScreen();
  const chapterQuery = useChapter(chapterId);
  const chapter = getVisibleData(chapterQuery);

  function selectTab(nextTab: ChapterTab): void {
    navigation.setParams({ tab: nextTab });
    // Keeps the member count and the user's role as recent as the tab's list.
    void chapterQuery.refetch({ cancelRefetch: false });
  }

  if (!chapter) return <QueryStatusScreen title="Chapter" query={chapterQuery} />;

  if (chapter.state === 'invited') {
    return (
      <StackScreenLayout title="Invitation">
        <ScrollView>
          <EmptyListView
            icon="mail-open-outline"
            title="You are invited"
            message="Accept to see this Chapter's members, posts, files and events."
          />
          <InvitationCard invitation={chapter} onDeclined={closeScreen} />
        </ScrollView>
      </StackScreenLayout>
    );
  }

  return (
    <StackScreenLayout
      title={<></>}
      actions={<ChapterMenuButton chapter={chapter} />}
      headerContent={<ChapterHeading chapter={chapter} />}
    >
      <TabStrip label="Chapter sections" options={TAB_OPTIONS} value={tab} onChange={selectTab} />
      {tab === 'posts' && <ChapterPostList chapterId={chapterId} />}
      {tab === 'members' && <MemberList chapter={chapter} onRefresh={chapterQuery.refetch} />}
      {tab === 'files' && <FileList chapter={chapter} />}
      {tab === 'events' && <EventList chapter={chapter} />}
    </StackScreenLayout>
  );
}
