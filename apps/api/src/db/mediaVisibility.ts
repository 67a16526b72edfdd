import { buildChapterMemberCondition } from './chapterVisibility';
import { buildMessageAccessCondition } from './chatVisibility';
import { buildPostAccessCondition } from './postVisibility';
import { buildProjectAccessCondition } from './projectVisibility';
import { buildProfileAccessCondition } from './visibility';

/** True when the current `media` row is an avatar, a card logo or a project photo that the viewer may see. */
function buildPortfolioMediaCondition(viewerId: string): string {
  return `(
    EXISTS (SELECT FROM profiles WHERE avatar_key = media.key AND NOT is_suspended)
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
    OR EXISTS (
      SELECT
      FROM post_photos
      JOIN posts ON posts.id = post_photos.post_id
      WHERE post_photos.media_key = media.key AND ${viewerId} IS NOT NULL
        AND ${buildPostAccessCondition('posts', viewerId)}
    )
    OR EXISTS (
      SELECT FROM messages WHERE messages.media_key = media.key AND ${buildMessageAccessCondition('messages', viewerId)}
    )
    OR EXISTS (
      SELECT
      FROM conversations
      JOIN participants ON participants.conversation_id = conversations.id
      WHERE conversations.photo_key = media.key AND participants.user_id = ${viewerId}
    )
    OR EXISTS (
      SELECT
      FROM chapter_files
      WHERE storage_key = media.key AND ${buildChapterMemberCondition('chapter_files.chapter_id', viewerId)}
    )
  )`;
}

/** True when no row references the current `media` row. */
export const UNATTACHED_MEDIA_CONDITION = `(
  NOT EXISTS (SELECT FROM profiles WHERE avatar_key = media.key)
  AND NOT EXISTS (SELECT FROM cards WHERE logo_key = media.key)
  AND NOT EXISTS (SELECT FROM project_photos WHERE media_key = media.key)
  AND NOT EXISTS (SELECT FROM post_photos WHERE media_key = media.key)
  AND NOT EXISTS (SELECT FROM messages WHERE media_key = media.key)
  AND NOT EXISTS (SELECT FROM conversations WHERE photo_key = media.key)
  AND NOT EXISTS (SELECT FROM chapter_files WHERE storage_key = media.key)
)`;
