import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { ConfigError } from '../apps/api/src/config';
import { startDevServer } from './api/devServer';
import { DEMO_PEOPLE } from './seed/people';

function printInstructions(publicUrl: string): void {
  const logins = Object.values(DEMO_PEOPLE).map(({ email, profile }) => `  ${email.padEnd(20)} ${profile.headline}`);
  console.log(`
Tiebeam API: ${publicUrl}
Public profile: ${publicUrl}/u/${DEMO_PEOPLE.maya.profile.handle}

Test logins (each sign-in code is printed here; any other address starts a new account):
${logins.join('\n')}

On a phone: join this machine's network and scan the QR code below with Expo Go.
In a browser: press w, or open Metro's address.
`);
}

async function main(): Promise<void> {
  const server = await startDevServer();
  printInstructions(server.context.config.publicUrl);

  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCliPath, 'start', '--go', ...process.argv.slice(2)], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    // Offline mode needs no Expo account and no connection to Expo's servers.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_PORT: String(server.port) },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));

  await once(metro, 'exit');
  await server.stop();
  process.exit(metro.exitCode ?? 0);
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
