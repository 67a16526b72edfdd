export type PushSource = { messageIds: string[] } | { activityIds: string[] };

/** Maps each job's name to its payload. Payloads hold ids, never users' text. */
export type JobPayloads = {
  deleteMediaObjects: { objectNames: string[] };
  mailReport: { reportId: string };
  pushMessages: { messageIds: string[] };
  pushActivities: { activityIds: string[] };
  retryPush: { source: PushSource; pushTokenId: string; retryCount: number };
};
