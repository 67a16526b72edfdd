import { randomUUID } from 'node:crypto';
import { nodeAxios } from './nodeAxios';

/** Reaches the fakes of this Jest worker's API. */
export const serverControl = nodeAxios.create({
  baseURL: `${process.env.TEST_CONTROL_URL}/${process.env.JEST_WORKER_ID}`,
  proxy: false,
});

export const TEST_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export async function getServerUrl(): Promise<string> {
  return (await serverControl.get('/url')).data.url;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the codes mailed to `email`, oldest first. */
export async function listSignInCodes(email: string) {
  const { data: mails } = await serverControl.get<{ to: string; subject: string }[]>('/mails');
  return mails.filter((mail) => mail.to === email).map((mail) => mail.subject.slice(0, 6));
}

/** Creates a user with a profile. `api` calls the server as that user, as their other phone would. */
export async function createTestUser(profileFields: object = {}) {
  const email = generateEmail();
  const { data: session } = await serverControl.post<{ token: string; userId: string }>('/sessions', { email });
  const api = nodeAxios.create({
    baseURL: await getServerUrl(),
    headers: { Authorization: `Bearer ${session.token}` },
    proxy: false,
  });
  const { data: profile } = await api.put<{ handle: string; displayName: string; publicUrl: string }>('/me/profile', {
    displayName: 'Test User',
    profession: 'architect',
    ...profileFields,
  });
  return {
    id: session.userId,
    token: session.token,
    email,
    api,
    handle: profile.handle,
    displayName: profile.displayName,
    publicUrl: profile.publicUrl,
  };
}

/** Returns the options of an axios request that uploads `content` as the multipart field "file". */
export function buildUploadRequest(content: Buffer, headers: Record<string, string> = {}) {
  const boundary = randomUUID();
  const partHeader = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n`;
  return {
    method: 'POST',
    headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
    data: Buffer.concat([Buffer.from(partHeader), content, Buffer.from(`\r\n--${boundary}--\r\n`)]),
  };
}

export async function uploadTestMedia(user: TestUser, content: Buffer = TEST_PNG, kind = 'photo'): Promise<string> {
  return (await user.api(`/media?kind=${kind}`, buildUploadRequest(content))).data.key;
}

export async function createTestProject(owner: TestUser, fields: object = {}) {
  return (
    await owner.api.post('/projects', { title: 'Test project', photoKeys: [await uploadTestMedia(owner)], ...fields })
  ).data;
}

export async function fetchOwnProfile(user: TestUser) {
  return (await user.api.get('/me')).data.profile;
}
