import { findReportDetail } from '../db/reports';
import type { ServerContext } from '../types/context';
import type { JobPayloads } from '../types/jobs';
import { formatReport, formatReportTitle } from '../views/reports';

export async function mailReport(
  { pool, config, mailer }: ServerContext,
  { reportId }: JobPayloads['mailReport'],
): Promise<void> {
  const report = await findReportDetail(pool, reportId);
  // A report is deleted with the account of its reporter or its author.
  if (!report) return;

  await mailer.sendMail({
    to: config.supportEmail,
    subject: `[Tiebeam] ${formatReportTitle(report)}`,
    text: `${formatReport(report)}\n\nRun "npm run moderate" on the server to act on this report.\n`,
  });
}
