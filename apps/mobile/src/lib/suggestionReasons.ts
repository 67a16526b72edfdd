import { formatCount, type SuggestedPerson } from '@tiebeam/contracts';
import dayjs from 'dayjs';

export function formatSuggestionReason({ sharedChapterCount, joinedAt }: SuggestedPerson): string {
  if (sharedChapterCount > 0) return formatCount(sharedChapterCount, 'shared Chapter');
  return dayjs().diff(joinedAt, 'week') < 1 ? 'Joined this week' : `Joined ${dayjs(joinedAt).format('MMM YYYY')}`;
}
