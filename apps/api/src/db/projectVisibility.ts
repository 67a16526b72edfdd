import { buildSharedByOwnerCondition } from './chatVisibility';
import { buildProfileAccessCondition } from './visibility';

/** True when the viewer may see the `projects` row named `projectAlias`. The arguments are SQL expressions. */
export function buildProjectAccessCondition(projectAlias: string, viewerId: string): string {
  return `(
    SELECT NOT project_owner.is_suspended AND (
      ${buildProfileAccessCondition('project_owner', viewerId)}
      OR ${buildSharedByOwnerCondition('sharedProject', `${projectAlias}.id`, 'project_owner.user_id', viewerId)}
    )
    FROM profiles AS project_owner
    WHERE project_owner.user_id = ${projectAlias}.owner_id
  )`;
}
