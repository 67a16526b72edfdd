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
  const authorId = `${recommendationAlias}.author_id`;
  const subjectId = `${recommendationAlias}.subject_id`;
  // Scalar subqueries, because the planner can turn EXISTS into a join that scans every profile.
  return `(
    (SELECT ${buildProfileAccessCondition('subject', viewerId)} FROM profiles AS subject WHERE user_id = ${subjectId})
    AND NOT (SELECT ${buildProfileHiddenCondition('author', viewerId)} FROM profiles AS author WHERE user_id = ${authorId})
    AND NOT ${buildBlockCondition(authorId, subjectId)}
    AND (${subjectId} = ${viewerId} OR NOT ${buildHiddenBySubjectCondition(recommendationAlias)})
  )`;
}
