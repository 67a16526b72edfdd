import { idSchema, reportTargetKindSchema } from '@tiebeam/contracts';
import type { Pool } from 'pg';
import { findUserIdByEmailOrHandle, updateSuspension } from './db/moderation';
import { closeReport, listOpenReports } from './db/reports';
import { deleteAccount } from './services/accountDeletion';
import { removeContent, suspendUser, type ContentKind } from './services/moderation';
import { formatReport } from './views/reports';

export const USAGE = `Usage: npm run moderate -- <command>

  reports                  List the open reports, oldest first
  close <report id>        Close a report
  remove <kind> <id>       Delete a post, project, recommendation or message, and close its reports
  suspend <user>           Sign a user out, refuse their sign-ins, and hide their profile and content
  reinstate <user>         End a suspension
  delete-account <e-mail>  Delete an account permanently, at its owner's request

<user> is a username or an e-mail address. DATABASE_URL names the database.`;

/** An invalid argument. `message` is printed without a stack trace. */
export class CommandError extends Error {}

function parseIdArgument(value: string): string {
  if (idSchema.safeParse(value).success) return value;
  throw new CommandError(`id must be a positive integer, received "${value}"`);
}

function parseKindArgument(value: string): ContentKind {
  const result = reportTargetKindSchema.exclude(['profile']).safeParse(value);
  if (result.success) return result.data;
  throw new CommandError(`kind must be post, project, recommendation or message, received "${value}"`);
}

async function resolveUserId(pool: Pool, identifier: string): Promise<string> {
  const userId = await findUserIdByEmailOrHandle(pool, identifier.trim().toLowerCase().replace(/^@/, ''));
  if (!userId) throw new CommandError(`No account has the username or e-mail address "${identifier}"`);
  return userId;
}

async function runReportsCommand(pool: Pool): Promise<string> {
  const reports = await listOpenReports(pool);
  return reports.length > 0 ? reports.map(formatReport).join('\n\n') : 'No open reports';
}

async function runCloseCommand(pool: Pool, reportId: string, now: Date): Promise<string> {
  const isClosed = await closeReport(pool, parseIdArgument(reportId), now);
  if (!isClosed) throw new CommandError(`No open report has id ${reportId}`);
  return `Closed report ${reportId}`;
}

async function runRemoveCommand(pool: Pool, kind: string, id: string, now: Date): Promise<string> {
  const isRemoved = await removeContent(pool, parseKindArgument(kind), parseIdArgument(id), now);
  if (!isRemoved) throw new CommandError(`No ${kind} has id ${id}`);
  return `Removed ${kind} ${id}`;
}

async function runSuspendCommand(pool: Pool, identifier: string): Promise<string> {
  const isSuspended = await suspendUser(pool, await resolveUserId(pool, identifier));
  if (!isSuspended) throw new CommandError(`The account "${identifier}" has no profile to suspend`);
  return `Suspended ${identifier}`;
}

async function runReinstateCommand(pool: Pool, identifier: string): Promise<string> {
  await updateSuspension(pool, await resolveUserId(pool, identifier), false);
  return `Reinstated ${identifier}`;
}

async function runDeleteAccountCommand(pool: Pool, email: string): Promise<string> {
  // Only the address proves that a request came from the account's owner; anyone can name a username.
  if (!/.@./.test(email)) throw new CommandError(`delete-account requires an e-mail address, received "${email}"`);
  await deleteAccount(pool, await resolveUserId(pool, email));
  return `Deleted the account of ${email}`;
}

/** Runs one of the commands in USAGE and returns the text to print. */
export async function runModerationCommand(pool: Pool, commandLine: string[], now: Date): Promise<string> {
  const [command, firstArgument = '', secondArgument = ''] = commandLine;
  const argumentCount = commandLine.length - 1;

  if (command === 'reports' && argumentCount === 0) return runReportsCommand(pool);
  if (command === 'close' && argumentCount === 1) return runCloseCommand(pool, firstArgument, now);
  if (command === 'remove' && argumentCount === 2) return runRemoveCommand(pool, firstArgument, secondArgument, now);
  if (command === 'suspend' && argumentCount === 1) return runSuspendCommand(pool, firstArgument);
  if (command === 'reinstate' && argumentCount === 1) return runReinstateCommand(pool, firstArgument);
  if (command === 'delete-account' && argumentCount === 1) return runDeleteAccountCommand(pool, firstArgument);
  throw new CommandError(`Invalid command "${commandLine.join(' ')}"\n\n${USAGE}`);
}
