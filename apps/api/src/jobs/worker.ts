import { EventEmitter } from 'node:events';
import { run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import { setConnectionWorkerId, unlockAbandonedJobs } from '../db/jobLocks';
import { createJobLogger } from '../lib/jobLogger';
import type { ServerContext } from '../types/context';
import type { JobPayloads } from '../types/jobs';
import { deleteExpiredData, deleteMediaObjects } from './cleanup';
import { deliverPushes, retryPush } from './push';
import { mailReport } from './reports';

const JOB_CONCURRENCY = 4;
const RECOVERY_INTERVAL_MS = 5000;

type JobWorker = { stop(): Promise<void> };

function buildTaskList(context: ServerContext): TaskList {
  return {
    deleteExpiredData: () => deleteExpiredData(context),
    deleteMediaObjects: (payload) => deleteMediaObjects(context, payload as JobPayloads['deleteMediaObjects']),
    mailReport: (payload) => mailReport(context, payload as JobPayloads['mailReport']),
    pushMessages: (payload) => deliverPushes(context, payload as JobPayloads['pushMessages']),
    pushActivities: (payload) => deliverPushes(context, payload as JobPayloads['pushActivities']),
    retryPush: (payload) => retryPush(context, payload as JobPayloads['retryPush']),
  };
}

/** Runs each job at least once. A job runs again if its process ended, or the database failed, before it completed. */
export async function startJobWorker(context: ServerContext): Promise<JobWorker> {
  const { pool, logger } = context;
  let hasRunnerFailed = false;
  let recovery: Promise<void> | null = null;

  function logFailure(error: unknown): void {
    logger.warn({ reason: String(error) }, 'Job worker operation failed');
  }

  function startRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:listen:success', ({ client, workerPool }) => {
      setConnectionWorkerId(client, workerPool.id).catch(logFailure);
    });
    events.on('pool:listen:release', ({ client }) => {
      setConnectionWorkerId(client, '').catch(logFailure);
    });
    // After several failures the shutdown never finishes, so the runner's "stop" event cannot be relied on.
    events.on('pool:gracefulShutdown', () => {
      hasRunnerFailed = true;
    });

    return run({
      pgPool: pool,
      events,
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      logger: createJobLogger(logger),
      crontab: '17 * * * * deleteExpiredData',
      taskList: buildTaskList(context),
      // With batching, a failure to store a job's result stops the runner. Without, it ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  async function replaceRunner(): Promise<void> {
    // Ends the old cron schedule. This rejects if the runner has already stopped by itself.
    runner.stop().catch(logFailure);
    runner = await startRunner();
    hasRunnerFailed = false;
  }

  async function recoverJobs(): Promise<void> {
    try {
      await unlockAbandonedJobs(pool);
      if (hasRunnerFailed) await replaceRunner();
    } catch (error) {
      logFailure(error);
    }
    recovery = null;
  }

  let runner = await startRunner();
  const timer = setInterval(() => {
    recovery ??= recoverJobs();
  }, RECOVERY_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await recovery;
      await runner.stop().catch(logFailure);
    },
  };
}
