import { useState, type ReactElement } from 'react';
import { useChapters } from '../../hooks/useChapters';
import { ActionItem } from '../ActionItem';
import { ModalSheet } from '../ModalSheet';
import { Panel } from '../Panel';
import { QueryStatusView } from '../QueryStatusView';
import { SheetTitle } from '../SheetTitle';

/** A null `chapterId` is everyone who can view the user's profile. */
type Props = { chapterId: string | null; onChange(chapterId: string | null): void };

/** Only the user changes the audience: a Chapter that is missing from the list stays selected. */
export function PostAudienceField({ chapterId, onChange }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chaptersQuery = useChapters();
  const chapters = chaptersQuery.data?.pages.flatMap((page) => page.items).filter(({ state }) => state === 'active');
  const chapterName = chapters?.find(({ id }) => id === chapterId)?.name ?? 'one Chapter';

  function selectAudience(selectedChapterId: string | null): void {
    setIsSheetOpen(false);
    onChange(selectedChapterId);
  }

  return (
    <>
      <Panel>
        <ActionItem
          icon={chapterId ? 'business-outline' : 'globe-outline'}
          label={`Post to ${chapterId ? chapterName : 'everyone'}`}
          detail={chapterId ? 'Only its members' : 'Anyone who can view your profile'}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </Panel>
      {isSheetOpen && (
        <ModalSheet onClose={() => setIsSheetOpen(false)}>
          <SheetTitle>Who can see this post?</SheetTitle>
          <ActionItem icon="globe-outline" label="Everyone" onPress={() => selectAudience(null)} />
          {chapters?.map(({ id, name }) => (
            <ActionItem key={id} icon="business-outline" label={name} onPress={() => selectAudience(id)} />
          ))}
          {!chapters && <QueryStatusView query={chaptersQuery} />}
          {chaptersQuery.hasNextPage && (
            <ActionItem
              icon="ellipsis-horizontal"
              label="More Chapters"
              isBusy={chaptersQuery.isFetchingNextPage}
              onPress={() => void chaptersQuery.fetchNextPage()}
            />
          )}
        </ModalSheet>
      )}
    </>
  );
}
