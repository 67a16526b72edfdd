export const notificationKeys = {
  prefs: ['notificationPrefs'],
  /** The prefix of every activity query. */
  activity: ['activity'],
  activityPages: ['activity', 'pages'],
  unreadActivityCount: ['activity', 'unreadCount'],
  pushPermission: ['push', 'permission'],
  pushPromptDismissal: ['push', 'promptDismissal'],
  getPushRegistrationKey: (token: string | undefined): unknown[] => ['push', 'registration', token],
};
