import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access. Its output appears only in the error of a failed run. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
) {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
      ...environment,
    },
  });
}
