/** Named timeouts. Starting a timer replaces the running one of the same name. */
export type TimerGroup<Name> = {
  startTimer(name: Name, delayMs: number, onExpired?: () => void): void;
  isRunning(name: Name): boolean;
  cancelTimer(name: Name): void;
  cancelAllTimers(): void;
};

export function createTimerGroup<Name = string>(): TimerGroup<Name> {
  const timersByName = new Map<Name, ReturnType<typeof setTimeout>>();

  function cancelTimer(name: Name): void {
    clearTimeout(timersByName.get(name));
    timersByName.delete(name);
  }

  return {
    startTimer(name, delayMs, onExpired) {
      cancelTimer(name);
      const timer = setTimeout(() => {
        timersByName.delete(name);
        onExpired?.();
      }, delayMs);
      timersByName.set(name, timer);
    },
    isRunning: (name) => timersByName.has(name),
    cancelTimer,
    cancelAllTimers: () => [...timersByName.keys()].forEach(cancelTimer),
  };
}
