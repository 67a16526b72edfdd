import type { ChapterFile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useDeleteChapterFile, usePickChapterFile } from '../../hooks/useChapterFiles';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { IconButton } from '../IconButton';

type Props = { file: ChapterFile; canManage: boolean; onShare(): void };

/** A Share button for a member, or a menu for an admin. */
export function FileActions({ file, canManage, onShare }: Props): ReactElement {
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
    { label: 'Share', icon: 'share-outline', onPress: onShare },
    {
      label: 'Upload new revision',
      icon: 'cloud-upload-outline',
      onPress: () => pickFile.mutate({ chapterId: file.chapterId, previousRevisionId: file.id }),
    },
    { label: 'Delete file', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  if (!canManage)
    return <IconButton icon="share-outline" label={`Share ${file.name}`} color="link" onPress={onShare} />;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Options for ${file.name}`}
      color="secondaryText"
      onPress={() => showMenu({ title: file.name, items })}
    />
  );
}
