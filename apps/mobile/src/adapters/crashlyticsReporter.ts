import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { redactError } from '../lib/errorRedaction';
import type { CrashReporter } from '../types/adapters';

/** Call once, at startup. The import throws in a build without Firebase, so only the production entry point has it. */
export function startCrashlyticsReporter(): CrashReporter {
  // getCrashlytics installs a global error handler that would report each error's message.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return { reportError: (error) => recordError(crashlytics, redactError(error)) };
}
