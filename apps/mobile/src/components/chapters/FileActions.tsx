import type { ChapterFile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useDeleteChapterFile, usePickChapterFile } from '../../hooks/useChapterFiles';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { IconButton } from '../IconButton';

type Props = { file: ChapterFile };

/** An admin's menu for a file. */
export function FileActions({ file }: Props): ReactElement {
  const { showMenu } = useOverlay();
  const pickFile = usePickChapterFile();
  const deleteFile = useDeleteChapterFile(file.chapterId);

  function confirmDeletion(): void {
    const subject = file.revision > 1 ? `All ${file.revision} revisions of "${file.name}"` : `"${file.name}"`;
    confirmDestructiveAction({
      title: 'Delete this file?',
      message: `${subject} will be deleted for every member. This cannot be undone.`,
      confirmLabel: 'Delete',
      onConfirm: () => deleteFile.mutate(file.id),
    });
  }

  const items: MenuItem[] = [
    {
      label: 'Upload new revision',
      icon: 'cloud-upload-outline',
      onPress: () => pickFile.mutate({ chapterId: file.chapterId, previousRevisionId: file.id }),
    },
    { label: 'Delete file', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Options for ${file.name}`}
      color="secondaryText"
      onPress={() => showMenu({ title: file.name, items })}
    />
  );
}
