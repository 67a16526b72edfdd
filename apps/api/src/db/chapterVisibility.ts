/** True when the user is an active member of the Chapter. The arguments are SQL expressions. */
export function buildChapterMemberCondition(chapterId: string, userId: string): string {
  return `EXISTS (
    SELECT
    FROM chapter_members AS membership
    WHERE membership.chapter_id = ${chapterId} AND membership.user_id = ${userId} AND membership.state = 'active'
  )`;
}
