import type { ProjectDetail } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeleteProject } from '../../hooks/useProjects';
import { useSafetyMenu } from '../../hooks/useSafetyMenu';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { IconButton } from '../IconButton';

type Props = { project: ProjectDetail };

/** The header buttons of the Project screen. */
export function ProjectActions({ project }: Props): ReactElement {
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const { showMenu } = useOverlay();
  const { userId } = useSession();
  const buildSafetyItems = useSafetyMenu();
  const deleteProject = useDeleteProject();

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete this project?',
      message: `"${project.title}" and its photos will leave your portfolio. This cannot be undone.`,
      confirmLabel: 'Delete',
      onConfirm: () => deleteProject.mutate(project.id, { onSuccess: closeScreen }),
    });
  }

  const ownerItems: MenuItem[] = [
    {
      label: 'Edit project',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditProject', { projectId: project.id }),
    },
    { label: 'Delete project', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  function openMenu(): void {
    const safetyItems = buildSafetyItems({ targetKind: 'project', targetId: project.id, author: project.owner });
    showMenu({ items: project.ownerId === userId ? ownerItems : safetyItems });
  }

  return (
    <>
      <IconButton
        icon="paper-plane-outline"
        label="Share to chat"
        onPress={() => navigation.navigate('ShareToChat', { kind: 'sharedProject', refId: project.id })}
      />
      <IconButton icon="ellipsis-vertical" label="Project options" onPress={openMenu} />
    </>
  );
}
