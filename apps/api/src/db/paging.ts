/** The cursor of the first page of a list that descends by id. */
export const MAX_BIGINT = '9223372036854775807';

/**
 * Returns the LIMIT expression of a prepared statement that takes longer to plan than to run. The subquery hides the
 * value from the planner, so no custom plan looks cheaper than the cached generic one.
 */
export function buildRowCount(parameter: string): string {
  return `(SELECT ${parameter}::integer)`;
}
