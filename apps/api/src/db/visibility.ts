// Each function returns a SQL condition. Its arguments are SQL expressions, such as "$1" or
// "posts.author_id", never values. A NULL viewer is a signed-out visitor.

/** True when either user has blocked the other. */
export function buildBlockCondition(firstUserId: string, secondUserId: string): string {
  return `(
    EXISTS (SELECT FROM blocks WHERE blocker_id = ${firstUserId} AND blocked_id = ${secondUserId})
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${secondUserId} AND blocked_id = ${firstUserId})
  )`;
}

/** True when a suspension or a block hides all of the `profiles` row named `profileAlias` from the viewer. */
export function buildProfileHiddenCondition(profileAlias: string, viewerId: string): string {
  return `(${profileAlias}.is_suspended OR ${buildBlockCondition(`${profileAlias}.user_id`, viewerId)})`;
}

/** True when the viewer may see the whole of the `profiles` row named `profileAlias`. */
export function buildProfileAccessCondition(profileAlias: string, viewerId: string): string {
  const ownerId = `${profileAlias}.user_id`;
  return `(
    NOT ${buildProfileHiddenCondition(profileAlias, viewerId)}
    AND (
      ${profileAlias}.is_public
      OR ${ownerId} IS NOT DISTINCT FROM ${viewerId}
      OR (
        EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = ${ownerId})
        AND EXISTS (SELECT FROM follows WHERE follower_id = ${ownerId} AND followee_id = ${viewerId})
      )
      OR EXISTS (
        SELECT
        FROM chapter_members AS viewer_membership
        JOIN chapter_members AS owner_membership USING (chapter_id)
        WHERE viewer_membership.user_id = ${viewerId} AND viewer_membership.state = 'active'
          AND owner_membership.user_id = ${ownerId} AND owner_membership.state = 'active'
      )
    )
  )`;
}
