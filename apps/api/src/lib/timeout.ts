/** Rejects and aborts `signal` unless the operation settles within `timeoutMs`. After that, `signal` never aborts. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  runOperation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`The operation timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });

  try {
    return await Promise.race([runOperation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
