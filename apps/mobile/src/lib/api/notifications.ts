import type { Activity, NotificationPrefs, NotificationPrefsUpdate, Page, PushToken } from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

export async function fetchNotificationPrefs(api: HttpClient): Promise<NotificationPrefs> {
  return (await api.get<NotificationPrefs>('/me/notification-prefs')).data;
}

export async function saveNotificationPrefs(
  api: HttpClient,
  update: NotificationPrefsUpdate,
): Promise<NotificationPrefs> {
  return (await api.put<NotificationPrefs>('/me/notification-prefs', update)).data;
}

export async function savePushToken(api: HttpClient, pushToken: PushToken): Promise<PushToken> {
  await api.put('/me/push-token', pushToken);
  return pushToken;
}

export async function fetchActivityPage(api: HttpClient, cursor: Cursor): Promise<Page<Activity>> {
  return (await api.get<Page<Activity>>('/me/activity', { params: { cursor } })).data;
}

export async function fetchUnreadActivityCount(api: HttpClient): Promise<number> {
  return (await api.get<{ unreadCount: number }>('/me/activity/unread-count')).data.unreadCount;
}

export async function markActivityRead(api: HttpClient, lastActivityId: string): Promise<void> {
  await api.put('/me/activity/read', { lastActivityId });
}
