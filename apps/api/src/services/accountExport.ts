import { Readable } from 'node:stream';
import {
  EXPORT_LIST_NAMES,
  findExportedAccount,
  iterateExportedRows,
  listExportedMedia,
  type ExportedMedia,
} from '../db/accountExport';
import { findProfileFields } from '../db/profiles';
import { createNotFoundError } from '../lib/errors';
import { createZipStream, type ZipEntry } from '../lib/zipStream';
import type { ServerContext } from '../types/context';

// Path separators, the characters that Windows refuses, and a leading dot, which also covers "..".
const UNSAFE_NAME_CHARACTER = /[/\\:*?"<>|]|^\./g;

/** The JSON files refer to media by key, so each path contains the key. */
function buildEntryPath({ key, kind, contentType, name }: ExportedMedia): string {
  if (name) return `files/${key}/${name.replace(UNSAFE_NAME_CHARACTER, '_')}`;
  return `${kind}s/${key}.${contentType.split('/')[1]}`;
}

/** Writes one row on each line. */
async function* serializeJsonArray(rows: AsyncIterable<object>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const row of rows) {
    yield separator + JSON.stringify(row);
    separator = ',\n';
  }
  yield '\n]\n';
}

function createJsonEntry(name: string, json: string | AsyncIterable<string>): ZipEntry {
  return { path: `${name}.json`, content: Readable.from(json), isCompressible: true };
}

async function* generateEntries(
  { pool, mediaStore }: ServerContext,
  userId: string,
  account: object,
): AsyncGenerator<ZipEntry> {
  yield createJsonEntry('account', JSON.stringify(account, null, 2));
  for (const listName of EXPORT_LIST_NAMES) {
    yield createJsonEntry(listName, serializeJsonArray(iterateExportedRows(pool, listName, userId)));
  }

  for (const media of await listExportedMedia(pool, userId)) {
    const content = await mediaStore.readObject(media.key).catch((error: unknown) => {
      // An upload that failed part-way leaves an unattached row without an object.
      if (media.isAttached) throw error;
    });
    if (content) yield { path: buildEntryPath(media), content, isCompressible: false };
  }
}

/** Returns a zip of the user's own records, as JSON, and of everything that they uploaded. */
export async function createAccountExport(context: ServerContext, userId: string): Promise<Readable> {
  const account = await findExportedAccount(context.pool, userId);
  if (!account) throw createNotFoundError();
  const profile = (await findProfileFields(context.pool, userId)) ?? null;
  return createZipStream(generateEntries(context, userId, { ...account, profile }));
}
