import { buildProjectAccessCondition } from './projectVisibility';
import { buildProfileAccessCondition } from './visibility';

/** True when the current `media` row is an avatar, a card logo or a project photo that the viewer may see. */
function buildPortfolioMediaCondition(viewerId: string): string {
  return `(
    EXISTS (SELECT FROM profiles WHERE avatar_key = media.key)
    OR EXISTS (
      SELECT
      FROM project_photos
      JOIN projects ON projects.id = project_photos.project_id
      WHERE project_photos.media_key = media.key AND ${buildProjectAccessCondition('projects', viewerId)}
    )
    OR EXISTS (
      SELECT
      FROM cards
      JOIN profiles USING (user_id)
      WHERE cards.logo_key = media.key AND 'logo' = ANY (cards.shown_fields)
        AND ${buildProfileAccessCondition('profiles', viewerId)}
    )
  )`;
}

/** True when a signed-out visitor may read the current `media` row. */
export const PUBLIC_MEDIA_CONDITION = buildPortfolioMediaCondition('NULL::bigint');

/** True when the viewer uploaded the current `media` row or may see something that it is attached to. */
export function buildMediaAccessCondition(viewerId: string): string {
  return `(
    media.uploader_id = ${viewerId}
    OR ${buildPortfolioMediaCondition(viewerId)}
  )`;
}

/** True when no row references the current `media` row. */
export const UNATTACHED_MEDIA_CONDITION = `(
  NOT EXISTS (SELECT FROM profiles WHERE avatar_key = media.key)
  AND NOT EXISTS (SELECT FROM cards WHERE logo_key = media.key)
  AND NOT EXISTS (SELECT FROM project_photos WHERE media_key = media.key)
)`;
