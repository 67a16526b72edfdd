import { buildChapterMemberCondition } from './chapterVisibility';
import { buildSharedByOwnerCondition } from './chatVisibility';
import { buildBlockCondition, buildProfileAccessCondition } from './visibility';

/** True when the viewer may see the `posts` row named `postAlias`. The arguments are SQL expressions. */
export function buildPostAccessCondition(postAlias: string, viewerId: string): string {
  const authorId = `${postAlias}.author_id`;
  return `CASE
    WHEN ${postAlias}.chapter_id IS NOT NULL THEN
      ${buildChapterMemberCondition(`${postAlias}.chapter_id`, viewerId)} AND NOT ${buildBlockCondition(authorId, viewerId)}
    ELSE (
      SELECT ${buildProfileAccessCondition('post_author', viewerId)}
        OR ${buildSharedByOwnerCondition('sharedPost', `${postAlias}.id`, authorId, viewerId)}
      FROM profiles AS post_author
      WHERE post_author.user_id = ${authorId}
    )
  END`;
}
