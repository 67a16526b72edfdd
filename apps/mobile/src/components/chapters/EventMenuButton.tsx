import type { ChapterEvent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useChapter } from '../../hooks/useChapters';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeleteEvent } from '../../hooks/useEvents';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { IconButton } from '../IconButton';

type Props = { event: ChapterEvent };

/** The header button of the event screen, which only an admin sees. */
export function EventMenuButton({ event }: Props): ReactElement | null {
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const { showMenu } = useOverlay();
  const chapter = useChapter(event.chapterId).data;
  const deleteEvent = useDeleteEvent();

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete this event?',
      message: `"${event.title}" and its answers will be deleted for every member. This cannot be undone.`,
      confirmLabel: 'Delete',
      onConfirm: () => deleteEvent.mutate(event.id, { onSuccess: closeScreen }),
    });
  }

  const items: MenuItem[] = [
    {
      label: 'Edit event',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
    },
    { label: 'Delete event', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  if (chapter?.state !== 'active' || chapter.role !== 'admin') return null;
  return <IconButton icon="ellipsis-vertical" label="Event options" onPress={() => showMenu({ items })} />;
}
