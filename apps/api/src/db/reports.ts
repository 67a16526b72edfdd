import type { Report, ReportInput, ReportTargetKind } from '@tiebeam/contracts';
import { getFirstRow, type Queryable } from './pool';
import type { ReportTarget } from './reportTargets';

/** A report as the operator sees it. */
export type ReportDetail = Report & {
  reporterHandle: string;
  authorHandle: string | null;
  targetText: string;
  targetMediaKeys: string[];
};

const REPORT_COLUMNS = `
  reports.id, target_kind AS "targetKind", target_id AS "targetId", reason, details,
  reports.created_at AS "createdAt"`;

const SELECT_REPORT_DETAILS = `
  SELECT ${REPORT_COLUMNS}, reporter.handle AS "reporterHandle", author.handle AS "authorHandle",
    target_text AS "targetText", target_media_keys AS "targetMediaKeys"
  FROM reports
  JOIN profiles AS reporter ON reporter.user_id = reporter_id
  LEFT JOIN profiles AS author ON author.user_id = author_id`;

export async function insertReport(
  client: Queryable,
  reporterId: string,
  input: ReportInput,
  target: ReportTarget,
  createdAt: Date,
): Promise<Report> {
  const { rows } = await client.query<Report>(
    `INSERT INTO reports (reporter_id, target_kind, target_id, reason, details, author_id, target_text,
                          target_media_keys, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${REPORT_COLUMNS}`,
    [
      reporterId,
      input.targetKind,
      input.targetId,
      input.reason,
      input.details,
      target.authorId,
      target.text,
      target.mediaKeys,
      createdAt,
    ],
  );
  return getFirstRow(rows);
}

/** Returns the newest report first. */
export async function listRecentReports(client: Queryable, reporterId: string, createdAfter: Date): Promise<Report[]> {
  const { rows } = await client.query<Report>(
    `SELECT ${REPORT_COLUMNS}
     FROM reports
     WHERE reporter_id = $1 AND created_at > $2
     ORDER BY created_at DESC`,
    [reporterId, createdAfter],
  );
  return rows;
}

export async function findReportDetail(client: Queryable, reportId: string): Promise<ReportDetail | undefined> {
  const { rows } = await client.query<ReportDetail>(`${SELECT_REPORT_DETAILS} WHERE reports.id = $1`, [reportId]);
  return rows[0];
}

/** Returns the oldest report first. */
export async function listOpenReports(client: Queryable): Promise<ReportDetail[]> {
  const { rows } = await client.query<ReportDetail>(
    `${SELECT_REPORT_DETAILS} WHERE closed_at IS NULL ORDER BY reports.id`,
  );
  return rows;
}

/** Returns false when no open report has `reportId`. */
export async function closeReport(client: Queryable, reportId: string, closedAt: Date): Promise<boolean> {
  const { rowCount } = await client.query('UPDATE reports SET closed_at = $2 WHERE id = $1 AND closed_at IS NULL', [
    reportId,
    closedAt,
  ]);
  return rowCount === 1;
}

export async function closeTargetReports(
  client: Queryable,
  targetKind: ReportTargetKind,
  targetId: string,
  closedAt: Date,
): Promise<void> {
  await client.query(
    'UPDATE reports SET closed_at = $3 WHERE target_kind = $1 AND target_id = $2 AND closed_at IS NULL',
    [targetKind, targetId, closedAt],
  );
}
