import { systemClock, type Clock } from '../../src/platform/clock';

/** A clock that can be set. It stands still unless `ticking`. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  constructor(
    startAt: number | string,
    private readonly ticking = false,
  ) {
    this.set(startAt);
  }

  now(): number {
    return this.offsetMs + (this.ticking ? systemClock.now() : 0);
  }

  /** A negative step moves it back. */
  advance(ms: number): void {
    this.offsetMs += ms;
  }

  set(instant: number | string): void {
    this.advance(new Date(instant).getTime() - this.now());
  }
}
