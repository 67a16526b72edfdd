const STACK_FRAME = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

/**
 * Returns a copy of `thrownValue` with only its type and stack frames. The message is always dropped,
 * because it can quote a chat message, an e-mail address or a file name.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`A value of type ${typeof thrownValue} was thrown`);

  const { name, message, stack = '' } = thrownValue;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
