import { joinDetails, type ChapterEvent, type RsvpAnswer } from '@tiebeam/contracts';
import dayjs from 'dayjs';

export const RSVP_LABELS: Record<RsvpAnswer, string> = { going: 'Going', maybe: 'Maybe', no: 'No' };

/** Follows the phone's 12-hour or 24-hour convention, as the native time picker does. */
export function formatTimeOfDay(time: string): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Returns "Fri 15 Jan", with the year unless it is the current one. */
export function formatEventDay(time: string): string {
  return dayjs(time).format(dayjs().isSame(time, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** Returns "Fri 15 Jan, 10:00–12:00", with both days for an event that ends on a later one. */
export function formatEventPeriod({ startsAt, endsAt }: ChapterEvent): string {
  const start = `${formatEventDay(startsAt)}, ${formatTimeOfDay(startsAt)}`;
  if (dayjs(startsAt).isSame(endsAt, 'day')) return `${start}–${formatTimeOfDay(endsAt)}`;
  return `${start} – ${formatEventDay(endsAt)}, ${formatTimeOfDay(endsAt)}`;
}

export function formatRsvpCounts({ going, maybe }: ChapterEvent['rsvpCounts']): string {
  return joinDetails([`${going} going`, maybe > 0 ? `${maybe} maybe` : null]);
}
