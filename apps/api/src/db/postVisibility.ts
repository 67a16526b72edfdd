import { buildChapterMemberCondition } from './chapterVisibility';
import { buildSharedByOwnerCondition } from './chatVisibility';
import { buildProfileAccessCondition, buildProfileHiddenCondition } from './visibility';

// The arguments are SQL expressions. A profile post is one that belongs to no Chapter.

/** Evaluates `condition` on the author's `profiles` row, which it refers to as `post_author`. */
function buildAuthorCondition(authorId: string, condition: string): string {
  return `(SELECT ${condition} FROM profiles AS post_author WHERE post_author.user_id = ${authorId})`;
}

function buildAuthorHiddenCondition(authorId: string, viewerId: string): string {
  return buildAuthorCondition(authorId, buildProfileHiddenCondition('post_author', viewerId));
}

/** True when the viewer is in the audience of the author's profile posts. */
export function buildProfilePostCondition(authorId: string, viewerId: string): string {
  return buildAuthorCondition(authorId, buildProfileAccessCondition('post_author', viewerId));
}

/** True when the viewer is in the audience of the Chapter post named `postAlias`. */
export function buildChapterPostCondition(postAlias: string, viewerId: string): string {
  return `(
    ${buildChapterMemberCondition(`${postAlias}.chapter_id`, viewerId)}
    AND NOT ${buildAuthorHiddenCondition(`${postAlias}.author_id`, viewerId)}
  )`;
}

/** True when the viewer may see the `posts` row named `postAlias`. */
export function buildPostAccessCondition(postAlias: string, viewerId: string): string {
  const authorId = `${postAlias}.author_id`;
  return `CASE
    WHEN ${postAlias}.chapter_id IS NOT NULL THEN ${buildChapterPostCondition(postAlias, viewerId)}
    ELSE ${buildProfilePostCondition(authorId, viewerId)} OR (
      ${buildSharedByOwnerCondition('sharedPost', `${postAlias}.id`, authorId, viewerId)}
      AND NOT ${buildAuthorHiddenCondition(authorId, viewerId)}
    )
  END`;
}
