import type { ReportDetail } from '../db/reports';

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
const CONTROL_CHARACTER = /\p{Cc}/gu;

/** Prefixes each line and replaces control characters, so user text cannot imitate a field or control a terminal. */
function quoteUserText(label: string, text: string): string[] {
  const lines = text.split(LINE_BREAK).filter(Boolean);
  if (lines.length === 0) return [];
  return [`${label}:`, ...lines.map((line) => `> ${line.replace(CONTROL_CHARACTER, ' ')}`)];
}

/** Holds no free text, so it is safe as a mail subject. */
export function formatReportTitle({ id, targetKind, targetId, authorHandle }: ReportDetail): string {
  return `Report ${id}: ${targetKind} ${targetId} by ${authorHandle ? `@${authorHandle}` : 'a deleted user'}`;
}

/** Returns the plain text of the support mail and of the operator's list. */
export function formatReport(report: ReportDetail): string {
  return [
    formatReportTitle(report),
    `Reported by @${report.reporterHandle} at ${report.createdAt}`,
    ...quoteUserText('Reason', report.reason),
    ...quoteUserText('Details', report.details),
    ...quoteUserText('Reported content', report.targetText),
    ...report.targetMediaKeys.map((key) => `Media object: ${key}`),
  ].join('\n');
}
