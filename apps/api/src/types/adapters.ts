import type { Readable } from 'node:stream';
import type { PushData, PushToken } from '@tiebeam/contracts';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

/** Both offsets are inclusive, as in an HTTP Range header. */
export type ByteRange = { start: number; end: number };

export type MediaStore = {
  putObject(objectName: string, filePath: string): Promise<void>;
  /** Rejects when the object cannot be opened, so the caller can still send an error status. */
  readObject(objectName: string, range?: ByteRange): Promise<Readable>;
  /** Resolves for a missing object too. */
  deleteObject(objectName: string): Promise<void>;
};

export type Clock = { getDate(): Date };

export type PushResult = 'ok' | 'invalidToken' | 'error';

/** `send` never rejects. */
export type PushSender = { send(token: PushToken, title: string, body: string, data: PushData): Promise<PushResult> };

/** `pushSender` is null when push is off. */
export type ServerAdapters = { mailer: Mailer; pushSender: PushSender | null; mediaStore: MediaStore; clock: Clock };
