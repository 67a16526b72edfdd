import { execFileSync } from 'node:child_process';
import { DEV_DIRECTORY } from './directories';

// Exports the browser preview that the Chromium tests load.
execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
  cwd: DEV_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
