import type { Report, ReportInput } from '@tiebeam/contracts';
import { enqueueJob } from '../db/jobs';
import { runTransaction } from '../db/pool';
import { insertReport, listRecentReports } from '../db/reports';
import { findReportTarget } from '../db/reportTargets';
import { lockUser } from '../db/users';
import { createNotFoundError, HttpError } from '../lib/errors';
import { HOUR_MS, subtractMilliseconds } from '../lib/time';
import type { ServerContext } from '../types/context';

// Each report sends a mail, so the limit keeps one user from flooding SUPPORT_EMAIL.
const MAX_REPORT_COUNT = 20;
const REPORT_WINDOW_MS = HOUR_MS;

function isSameReport(report: Report, input: ReportInput): boolean {
  return (
    report.targetKind === input.targetKind &&
    report.targetId === input.targetId &&
    report.reason === input.reason &&
    report.details === input.details
  );
}

/** `recentReports` are one user's reports of the last REPORT_WINDOW_MS, newest first. */
function enforceReportLimit(recentReports: Report[], now: Date): void {
  const oldestCountedReport = recentReports.at(MAX_REPORT_COUNT - 1);
  if (!oldestCountedReport) return;

  const remainingMs = Date.parse(oldestCountedReport.createdAt) + REPORT_WINDOW_MS - now.getTime();
  throw new HttpError(429, 'rate_limited', `You can send ${MAX_REPORT_COUNT} reports an hour. Try again later.`, {
    retryAfterSeconds: Math.ceil(remainingMs / 1000),
  });
}

/** An identical report within REPORT_WINDOW_MS is a retry: it returns the first one, with `isCreated` false. */
export async function createReport(
  { pool, clock }: ServerContext,
  reporterId: string,
  input: ReportInput,
): Promise<{ report: Report; isCreated: boolean }> {
  const now = clock.getDate();
  return runTransaction(pool, async (client) => {
    // Concurrent requests must see each other's reports.
    await lockUser(client, reporterId);

    const recentReports = await listRecentReports(client, reporterId, subtractMilliseconds(now, REPORT_WINDOW_MS));
    const existingReport = recentReports.find((report) => isSameReport(report, input));
    if (existingReport) return { report: existingReport, isCreated: false };
    enforceReportLimit(recentReports, now);

    const target = await findReportTarget(client, input.targetKind, input.targetId, reporterId);
    if (!target) throw createNotFoundError(`This ${input.targetKind} is no longer available.`);
    if (target.authorId === reporterId) {
      throw new HttpError(422, 'self_report', `You cannot report your own ${input.targetKind}.`);
    }

    const report = await insertReport(client, reporterId, input, target, now);
    await enqueueJob(client, 'mailReport', { reportId: report.id });
    return { report, isCreated: true };
  });
}
