import type { Post } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useDeletePost } from '../../hooks/usePosts';
import { useSafetyMenu } from '../../hooks/useSafetyMenu';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { IconButton } from '../IconButton';

type Props = { post: Post; onOpenChapter?(): void; onDeleted?(): void };

export function PostMenuButton({ post, onOpenChapter, onDeleted }: Props): ReactElement {
  const { showMenu } = useOverlay();
  const { userId } = useSession();
  const buildSafetyItems = useSafetyMenu();
  const deletePost = useDeletePost();

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete this post?',
      message: 'It will be removed for everyone, with its likes. This cannot be undone.',
      confirmLabel: 'Delete',
      onConfirm: () => deletePost.mutate(post.id, { onSuccess: onDeleted }),
    });
  }

  function openMenu(): void {
    const items: MenuItem[] = [];
    if (onOpenChapter) items.push({ label: 'Open Chapter', icon: 'business-outline', onPress: onOpenChapter });
    if (post.authorId === userId) {
      items.push({ label: 'Delete post', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion });
    } else {
      items.push(...buildSafetyItems({ targetKind: 'post', targetId: post.id, author: post.author }));
    }
    showMenu({ items });
  }

  return <IconButton icon="ellipsis-horizontal" label="Post options" color="secondaryText" onPress={openMenu} />;
}
