import { run, type Runner } from 'graphile-worker';
import { createJobLogger } from '../lib/jobLogger';
import type { ServerContext } from '../types/context';
import type { JobPayloads } from '../types/jobs';
import { deleteExpiredData, deleteMediaObjects } from './cleanup';
import { deliverPushes, retryPush } from './push';
import { mailReport } from './reports';

const JOB_CONCURRENCY = 4;

export async function startJobWorker(context: ServerContext): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    crontab: '17 * * * * deleteExpiredData',
    taskList: {
      deleteExpiredData: () => deleteExpiredData(context),
      deleteMediaObjects: (payload) => deleteMediaObjects(context, payload as JobPayloads['deleteMediaObjects']),
      mailReport: (payload) => mailReport(context, payload as JobPayloads['mailReport']),
      pushMessages: (payload) => deliverPushes(context, payload as JobPayloads['pushMessages']),
      pushActivities: (payload) => deliverPushes(context, payload as JobPayloads['pushActivities']),
      retryPush: (payload) => retryPush(context, payload as JobPayloads['retryPush']),
    },
  });
}
