import { buildUserSummaryColumns } from './userSummaries';
import { buildProfileAccessCondition } from './visibility';

/** Returns a SQL condition. Both arguments are SQL expressions. */
export function buildFollowCondition(followerId: string, followeeId: string): string {
  return `EXISTS (SELECT FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId})`;
}

/** Returns a SQL expression for the current `profiles` row as a Person, with the fields that the viewer may see. */
export function buildPersonJson(viewerId: string): string {
  return `(
    SELECT to_jsonb(user_summary) || CASE
      WHEN ${buildProfileAccessCondition('profiles', viewerId)} THEN jsonb_build_object(
        'profession', profiles.profession, 'headline', profiles.headline, 'location', profiles.location,
        'isFollowing', is_following
      )
      WHEN is_following THEN '{"isFollowing": true}'
      ELSE '{}'
    END
    FROM (SELECT ${buildUserSummaryColumns('profiles')}) AS user_summary,
      (SELECT ${buildFollowCondition(viewerId, 'profiles.user_id')} AS is_following) AS follow_status
  )`;
}
