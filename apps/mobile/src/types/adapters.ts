import type { PushToken } from '@tiebeam/contracts';
import type { CreateAxiosDefaults } from 'axios';

export type TokenStorage = {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

/**
 * Files in the document directory. A `storedName` is a relative path that starts with the user's id.
 * Persist it instead of a URI, because the directory's own path changes when iOS updates the app.
 */
export type FileStorage = {
  /** Moves a picked file out of the purgeable cache and returns its stored name. */
  importFile(userId: string, sourceUri: string): Promise<string>;
  /** Moves a file to `storedName`, replacing any file of that name. */
  moveFile(sourceUri: string, storedName: string): Promise<void>;
  /** Shows the file in another app, or the share sheet from which the user picks one. */
  openFile(storedName: string): Promise<void>;
  getFileUri(storedName: string): string;
  getFileSize(uri: string): Promise<number>;
  hasFile(storedName: string): boolean;
  deleteFile(storedName: string): void;
  deleteUserFiles(userId: string): void;
};

type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
};

export type FileTransfer = {
  /** Sends the file as the multipart field "file". Resolves for every HTTP status. */
  uploadFile(uri: string, request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Resolves for every HTTP status. The file exists only once it is complete. */
  downloadFile(storedName: string, request: TransferRequest): Promise<{ status: number }>;
};

export type PhotoLibrary = { saveImage(uri: string): Promise<'saved' | 'permissionDenied'> };

export type SocketHandlers = { onMessage(frame: string): void; onClose(code: number): void };

/** `send` throws before the first frame arrives. No handler is called after `close`. */
export type Socket = { send(frame: string): void; close(): void };

export type Unsubscribe = () => void;

/** After "denied", only the system's settings can grant the permission. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export type PushNotifications = {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's dialog, and resolves once the user has answered. */
  requestPermission(): Promise<void>;
  /** Calls `onToken` with the current token, and again whenever the system replaces it. */
  watchToken(onToken: (pushToken: PushToken) => void): Unsubscribe;
  /** Shows a banner for each push that arrives while the app is open, and calls `onPush`. */
  showForegroundPushes(onPush: () => void): Unsubscribe;
  /** Calls `onTap` with the data of each tapped push, starting with the one that launched the app. */
  watchTaps(onTap: (data: unknown) => void): Unsubscribe;
  /** Removes the delivered pushes from the notification centre. */
  dismissPushes(): Promise<void>;
  /** Removes one conversation's pushes. Android keeps those that it showed while the app was in the background. */
  dismissMessagePushes(conversationId: string): Promise<void>;
};

export type CrashReporter = { reportError(error: unknown): void };

export type AppAdapters = {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
  openSocket(url: string, token: string, handlers: SocketHandlers): Socket;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  photoLibrary: PhotoLibrary;
  pushNotifications: PushNotifications;
  crashReporter: CrashReporter;
};
