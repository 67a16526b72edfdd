import { buildBlockCondition, buildProfileAccessCondition, buildProfileHiddenCondition } from './visibility';

/** True when the subject has hidden the `recommendations` row named `recommendationAlias`. */
export function buildHiddenBySubjectCondition(recommendationAlias: string): string {
  return `EXISTS (
    SELECT
    FROM hidden_recommendations AS hidden
    WHERE hidden.subject_id = ${recommendationAlias}.subject_id AND hidden.author_id = ${recommendationAlias}.author_id
  )`;
}

/**
 * True when the viewer sees the `recommendations` row named `recommendationAlias` on its subject's profile.
 * A block between author and subject removes it for every viewer, because the subject can no longer hide it.
 */
export function buildRecommendationAccessCondition(recommendationAlias: string, viewerId: string): string {
  return `EXISTS (
    SELECT
    FROM profiles AS author_profile, profiles AS subject_profile
    WHERE author_profile.user_id = ${recommendationAlias}.author_id
      AND subject_profile.user_id = ${recommendationAlias}.subject_id
      AND ${buildProfileAccessCondition('subject_profile', viewerId)}
      AND NOT ${buildProfileHiddenCondition('author_profile', viewerId)}
      AND NOT ${buildBlockCondition('author_profile.user_id', 'subject_profile.user_id')}
      AND (subject_profile.user_id = ${viewerId} OR NOT ${buildHiddenBySubjectCondition(recommendationAlias)})
  )`;
}
