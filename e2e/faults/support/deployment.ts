import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestContext } from 'node:test';
import supertest from 'supertest';
import { connectClient } from '../../../apps/api/src/db/pool';
import { generateEmail, putProfile } from '../../../apps/api/test/support/users';
import { waitUntil } from '../../../apps/api/test/support/waiting';
import { createTemporaryDatabase } from '../../../dev/api/database';
import { findSignInCode, startLoopbackSmtpServer } from '../../../dev/api/smtpServer';
import { listenOnLoopback, LOOPBACK_HOST, startUrlProxy } from './tcpProxy';

/** Above the server's longest timeout for one dependency, and below the 20 s that the app waits. */
const RESPONSE_TIMEOUT_MS = 15_000;
export const RECOVERY_TIMEOUT_MS = 60_000;

const ENTRY_POINT = path.join(import.meta.dirname, '../../../apps/api/dist/index.js');
const DEFAULT_POSTGRES_PORT = 5432;

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type Instance = ReturnType<typeof spawnInstance>;
/** `fileBlockLimit` is the argument of `ulimit -f`, in blocks of 512 bytes. */
type InstanceOptions = { environment?: Record<string, string>; fileBlockLimit?: number };

async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** The process inherits no environment variable. */
function spawnInstance(port: number, { environment, fileBlockLimit }: InstanceOptions) {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const script = `ulimit -f ${fileBlockLimit ?? 'unlimited'}; exec "$0" "$1"`;
  const child = spawn('/bin/sh', ['-c', script, process.execPath, ENTRY_POINT], {
    cwd: tmpdir(),
    env: { HOST: LOOPBACK_HOST, PORT: String(port), PUBLIC_URL: url, ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  return {
    url,
    port,
    visitor: supertest(url),
    getOutput: () => output,
    waitForOutput: (text: string) =>
      waitUntil(() => {
        if (child.exitCode) throw new Error(`The instance exited with code ${child.exitCode}:\n${output}`);
        return output.includes(text);
      }, RECOVERY_TIMEOUT_MS),
    /** Resolves to the exit code, which is null after SIGKILL. */
    stop(signal: 'SIGKILL' | 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/**
 * Creates an empty database and an SMTP server, each behind a proxy, for processes of the production build.
 * Everything is removed after `test`.
 */
export async function createDeployment(test: TestContext) {
  const database = await createTemporaryDatabase();
  const databaseClient = await connectClient(database.url);
  const databaseProxy = await startUrlProxy(database.url, DEFAULT_POSTGRES_PORT);
  const codesByEmail = new Map<string, string | undefined>();
  const smtpServer = await startLoopbackSmtpServer((mail) => codesByEmail.set(mail.to, findSignInCode(mail)));
  const smtpProxy = await startUrlProxy(smtpServer.url);
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'tiebeam-faults-'));
  const mediaDirectory = path.join(rootDirectory, 'media');
  const temporaryDirectory = path.join(rootDirectory, 'tmp');
  await mkdir(temporaryDirectory);
  const instances: Instance[] = [];

  const requiredEnvironment = {
    DATABASE_URL: Object.assign(new URL(database.url), { host: databaseProxy.address }).href,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://${smtpProxy.address}`,
    MAIL_FROM: 'tiebeam@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
  };

  test.after(async () => {
    for (const instance of instances) {
      const exitCode = await instance.stop('SIGKILL');
      if (exitCode) test.diagnostic(`An instance exited with code ${exitCode}:\n${instance.getOutput().slice(-3000)}`);
    }
    databaseProxy.stop();
    smtpProxy.stop();
    await Promise.all([smtpServer.stop(), databaseClient.end(), rm(rootDirectory, { recursive: true })]);
    await database.drop();
  });

  async function startInstance({ environment, fileBlockLimit }: InstanceOptions = {}) {
    const options = { environment: { ...requiredEnvironment, ...environment }, fileBlockLimit };
    const instance = spawnInstance(await findFreePort(), options);
    instances.push(instance);
    await instance.waitForOutput('Server is listening');
    return instance;
  }

  /** Signs in with a mailed code and creates a profile. */
  async function createUser({ url, visitor }: Instance) {
    const email = generateEmail();
    await visitor.post('/auth/request').send({ email }).expect(204);
    const verification = { email, code: codesByEmail.get(email) };
    const { token, userId } = (await visitor.post('/auth/verify').send(verification).expect(200)).body;
    const client = supertest.agent(url).auth(token, { type: 'bearer' }).timeout(RESPONSE_TIMEOUT_MS);
    const { handle } = (await putProfile({ client }).expect(200)).body;
    return { id: userId, email, token, client, handle };
  }

  return {
    databaseClient,
    databaseProxy,
    smtpProxy,
    rootDirectory,
    mediaDirectory,
    temporaryDirectory,
    startInstance,
    createUser,
  };
}

/** Creates a deployment with one instance and one signed-in user. Uploads in progress are in `temporaryDirectory`. */
export async function startSingleInstance(test: TestContext, { environment, fileBlockLimit }: InstanceOptions = {}) {
  const deployment = await createDeployment(test);
  const instance = await deployment.startInstance({
    environment: { TMPDIR: deployment.temporaryDirectory, ...environment },
    fileBlockLimit,
  });
  return { ...deployment, instance, user: await deployment.createUser(instance) };
}
