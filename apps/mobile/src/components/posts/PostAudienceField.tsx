import type { ChapterSummary } from '@tiebeam/contracts';
import { useEffect, type ReactElement } from 'react';
import { useChapters } from '../../hooks/useChapters';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { ActionItem } from '../ActionItem';
import { Panel } from '../Panel';

/** A null `chapterId` is everyone who can view the user's profile. */
type Props = { chapterId: string | null; onChange(chapterId: string | null): void };

/** Loads every page, because the menu offers all of the user's Chapters. */
function useActiveChapters(): ChapterSummary[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useChapters();

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return data?.pages.flatMap((page) => page.items).filter((chapter) => chapter.state === 'active') ?? [];
}

/** Only the user changes the audience: a Chapter that is missing from the list stays selected. */
export function PostAudienceField({ chapterId, onChange }: Props): ReactElement {
  const { showMenu } = useOverlay();
  const chapters = useActiveChapters();

  function openMenu(): void {
    const chapterItems = chapters.map(({ id, name }): MenuItem => ({
      label: name,
      icon: 'business-outline',
      onPress: () => onChange(id),
    }));
    showMenu({
      title: 'Who can see this post?',
      items: [{ label: 'Everyone', icon: 'globe-outline', onPress: () => onChange(null) }, ...chapterItems],
    });
  }

  const chapterName = chapters.find((chapter) => chapter.id === chapterId)?.name ?? 'a Chapter';
  return (
    <Panel>
      <ActionItem
        icon={chapterId ? 'business-outline' : 'globe-outline'}
        label={`Post to ${chapterId ? chapterName : 'everyone'}`}
        detail={chapterId ? 'Only its members can see this' : 'Anyone who can view your profile can see this'}
        hasChevron
        onPress={openMenu}
      />
    </Panel>
  );
}
