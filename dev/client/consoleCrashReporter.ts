import type { CrashReporter } from '../../apps/mobile/src/types/adapters';

export const consoleCrashReporter: CrashReporter = { reportError: (error) => console.error('Crash report:', error) };
