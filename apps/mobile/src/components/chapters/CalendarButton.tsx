import type { ChapterEvent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useRemoteFile } from '../../hooks/useRemoteFile';
import { ActionButton } from '../ActionButton';
import { IconButton } from '../IconButton';

type Props = { event: ChapterEvent; isIconOnly?: boolean };

export function CalendarButton({ event, isIconOnly }: Props): ReactElement {
  const { openFile, progress } = useRemoteFile({
    path: `/events/${event.id}/calendar.ics`,
    fileName: `${event.title}.ics`,
    isMutable: true,
  });
  const isBusy = progress !== null;

  if (isIconOnly) {
    return (
      <IconButton
        icon="calendar-outline"
        label={`Add ${event.title} to calendar`}
        color="link"
        isDisabled={isBusy}
        onPress={openFile}
      />
    );
  }
  return (
    <ActionButton
      label="Add to calendar"
      icon="calendar-outline"
      variant="outlined"
      isBusy={isBusy}
      onPress={openFile}
    />
  );
}
