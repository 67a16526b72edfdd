import type { Clock } from '../../apps/api/src/types/adapters';

/** Runs at the speed of the system clock, ahead of it by an offset that tests increase. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getDate(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
