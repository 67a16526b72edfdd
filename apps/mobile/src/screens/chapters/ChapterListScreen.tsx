import { useFocusEffect } from '@react-navigation/native';
import type { ChapterSummary } from '@tiebeam/contracts';
import { useCallback, type ReactElement } from 'react';
import { ChapterCard } from '../../components/chapters/ChapterCard';
import { InvitationCard } from '../../components/chapters/InvitationCard';
import { SectionedList } from '../../components/chapters/SectionedList';
import { EmptyListView } from '../../components/EmptyListView';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../../components/FloatingButton';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { useChapters } from '../../hooks/useChapters';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function ChapterListScreen(): ReactElement {
  const navigation = useStackNavigation();
  const chaptersQuery = useChapters();
  const { refetch } = chaptersQuery;

  // A tab stays mounted, so a new invitation would otherwise appear only after a pull to refresh.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function openEditor(): void {
    navigation.navigate('NewChapter');
  }

  function renderChapter(chapter: ChapterSummary): ReactElement {
    if (chapter.state === 'active') return <ChapterCard chapter={chapter} />;
    return (
      <InvitationCard invitation={chapter} onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })} />
    );
  }

  return (
    <TabScreenLayout title="Chapters">
      <SectionedList
        query={chaptersQuery}
        keyExtractor={(chapter) => chapter.id}
        getItemType={(chapter) => chapter.state}
        getSectionTitle={(chapter) => (chapter.state === 'invited' ? 'Invitations' : 'Your Chapters')}
        renderRow={renderChapter}
        emptyView={
          <EmptyListView
            icon="business-outline"
            title="No Chapters yet"
            message="A Chapter is a private space for a firm or a project team, with its own posts, files and events."
            action={{ label: 'Create a Chapter', onPress: openEditor }}
          />
        }
        contentContainerStyle={FLOATING_BUTTON_INSET}
      />
      <FloatingButton icon="add" label="New Chapter" onPress={openEditor} />
    </TabScreenLayout>
  );
}
