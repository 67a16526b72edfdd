import {
  countCharacters,
  formatProfession,
  joinDetails,
  MEGABYTE,
  type Person,
  type Project,
} from '@tiebeam/contracts';
import dayjs from 'dayjs';

/** Returns "now", "5m", "2h", "3d", or the date from a week on. */
export function formatRelativeTime(time: string): string {
  const now = dayjs();
  if (now.diff(time, 'minute') < 1) return 'now';
  if (now.diff(time, 'hour') < 1) return `${now.diff(time, 'minute')}m`;
  if (now.diff(time, 'day') < 1) return `${now.diff(time, 'hour')}h`;
  if (now.diff(time, 'week') < 1) return `${now.diff(time, 'day')}d`;
  return dayjs(time).format(now.isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE ? `${Math.ceil(sizeBytes / 1024)} KB` : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

/** Returns the line under a member's name. A private profile has only its username. */
export function formatPersonDetails({ profession, location, handle }: Person): string {
  return profession ? joinDetails([formatProfession(profession), location]) : `@${handle}`;
}

export function formatProjectDetails({ type, location, year }: Pick<Project, 'type' | 'location' | 'year'>): string {
  return joinDetails([type, location, year]);
}

/** Returns "120 / 2,000". */
export function formatCharacterCount(text: string, maxLength: number): string {
  return `${countCharacters(text.trim()).toLocaleString('en-US')} / ${maxLength.toLocaleString('en-US')}`;
}
