import { formatMessagePreview, INDEFINITE_MUTE_END, type Conversation } from '@tiebeam/contracts';
import dayjs from 'dayjs';
import type { OutboxEntry } from '../../types/outbox';
import { isolateName } from '../bidi';

// Follows the 12-hour or 24-hour convention of the phone's locale.
const CLOCK_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

function countDaysSince(time: string): number {
  return dayjs().startOf('day').diff(dayjs(time).startOf('day'), 'day');
}

function formatFirstName(displayName: string): string {
  return isolateName(displayName.replace(/\s.*/, ''));
}

export function formatClockTime(time: string): string {
  return CLOCK_FORMAT.format(new Date(time));
}

/** Returns "Today", "Yesterday", "Monday", or the date from a week on. */
export function formatDayHeading(time: string): string {
  const dayCount = countDaysSince(time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return dayjs(time).format('dddd');
  return dayjs(time).format(dayjs().isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatConversationTime(time: string): string {
  return countDaysSince(time) <= 0 ? formatClockTime(time) : formatDayHeading(time);
}

export function formatMuteStatus(mutedUntil: string): string {
  if (mutedUntil === INDEFINITE_MUTE_END) return 'Muted until you unmute it';
  const datePrefix = dayjs().isSame(mutedUntil, 'day') ? '' : dayjs(mutedUntil).format('ddd D MMM, ');
  return `Muted until ${datePrefix}${formatClockTime(mutedUntil)}`;
}

export function formatVideoDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatEntryPreview({ kind, body }: OutboxEntry): string {
  return formatMessagePreview({ kind, body: body ?? null, deletedAt: null });
}

/** Returns the list's line for the last message, such as "You: Photo". */
export function formatLastMessage({ kind, lastMessage }: Conversation, ownUserId: string): string {
  if (!lastMessage) return 'No messages yet';
  const { senderId, senderName } = lastMessage;
  const preview = formatMessagePreview(lastMessage);
  if (senderId === ownUserId) return `You: ${preview}`;
  if (kind === 'direct') return preview;
  return `${senderId ? formatFirstName(senderName) : senderName}: ${preview}`;
}

/** Returns a line such as "Rosa is typing…", or null when `displayNames` is empty. */
export function formatTypingStatus(kind: Conversation['kind'], displayNames: string[]): string | null {
  if (!displayNames[0]) return null;
  if (kind === 'direct') return 'Typing…';
  if (displayNames.length > 1) return `${displayNames.length} people are typing…`;
  return `${formatFirstName(displayNames[0])} is typing…`;
}
