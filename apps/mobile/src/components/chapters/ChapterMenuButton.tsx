import type { Chapter, ChapterSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useDeleteChapter, useFetchLatestChapter, useLeaveChapter } from '../../hooks/useChapters';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { IconButton } from '../IconButton';

const LAST_MEMBER_WARNING = {
  title: 'Leave and delete this Chapter?',
  message:
    'You are its last member, so leaving deletes it with all its posts, files and events. This cannot be undone.',
  confirmLabel: 'Leave and delete',
};
const DEPARTURE_MESSAGE = 'You will lose access to its posts, files and events, and need a new invitation to return.';
const PROMOTION_MESSAGE = 'If you are the only admin, the longest-standing member takes over.';

type Props = { chapter: Chapter };

/** The header button of the Chapter screen. */
export function ChapterMenuButton({ chapter }: Props): ReactElement {
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const { showMenu } = useOverlay();
  const fetchLatestChapter = useFetchLatestChapter();
  const leaveChapter = useLeaveChapter();
  const deleteChapter = useDeleteChapter();
  const isAdmin = chapter.role === 'admin';

  function confirmDeparture(latestChapter: ChapterSummary): void {
    const isLastMember = latestChapter.state === 'active' && latestChapter.memberCount === 1;
    const message = isAdmin ? `${DEPARTURE_MESSAGE} ${PROMOTION_MESSAGE}` : DEPARTURE_MESSAGE;
    const warning = isLastMember
      ? LAST_MEMBER_WARNING
      : { title: 'Leave this Chapter?', message, confirmLabel: 'Leave' };
    confirmDestructiveAction({
      ...warning,
      onConfirm: () => leaveChapter.mutate(chapter.id, { onSuccess: closeScreen }),
    });
  }

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete this Chapter?',
      message: `"${chapter.name}" and all its posts, files and events will be deleted for every member. This cannot be undone.`,
      confirmLabel: 'Delete',
      onConfirm: () => deleteChapter.mutate(chapter.id, { onSuccess: closeScreen }),
    });
  }

  const leaveItem: MenuItem = {
    label: 'Leave Chapter',
    icon: 'exit-outline',
    isDestructive: true,
    onPress: () => fetchLatestChapter.mutate(chapter.id, { onSuccess: confirmDeparture }),
  };
  const adminItems: MenuItem[] = [
    {
      label: 'Edit Chapter',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditChapter', { chapterId: chapter.id }),
    },
    leaveItem,
    { label: 'Delete Chapter', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <IconButton
      icon="ellipsis-vertical"
      label="Chapter options"
      onPress={() => showMenu({ items: isAdmin ? adminItems : [leaveItem] })}
    />
  );
}
