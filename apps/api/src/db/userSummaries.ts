/** Returns the select list of a UserSummary, from the `profiles` row named `profileAlias`. */
export function buildUserSummaryColumns(profileAlias: string): string {
  return `
    ${profileAlias}.user_id::text AS "userId",
    ${profileAlias}.handle,
    ${profileAlias}.display_name AS "displayName",
    '/media/' || ${profileAlias}.avatar_key AS "avatarUrl"`;
}

/** Returns a SQL expression for a UserSummary as one JSON value. */
export function buildUserSummaryJson(profileAlias: string): string {
  return `(SELECT to_json(user_summary) FROM (SELECT ${buildUserSummaryColumns(profileAlias)}) AS user_summary)`;
}
