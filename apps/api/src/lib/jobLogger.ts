import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Sends graphile-worker's output to `logger`, with its line per completed job at debug level. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message: string): void => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
