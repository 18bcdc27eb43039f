import { type Duration, milliseconds } from 'date-fns';
import type { Clock } from '../src/gateways/clock.js';

/** Runs at the system clock's speed, from an offset that can be changed. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  advanceTime(duration: Duration): void {
    this.offsetMs += milliseconds(duration);
  }
}
