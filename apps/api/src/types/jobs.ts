/** Maps each job's name to its payload. Payloads hold ids, never users' text. */
export type JobPayloads = {
  deleteMediaObjects: { objectNames: string[] };
  mailReport: { reportId: string };
};
