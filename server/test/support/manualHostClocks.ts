import type { HostClocks } from '../../src/platform/guardedClock';
import { MovableClock } from './movableClock';

/** Host clocks that move only when told to, so that a slow test machine causes no outage. */
export class ManualHostClocks implements HostClocks {
  private wallMs = 0;
  private monotonicMs = 0;

  constructor(private readonly marketClock: MovableClock) {}

  getWallMs(): number {
    return this.wallMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  /** Time passes, and the server does not run meanwhile. */
  stall(ms: number): void {
    this.monotonicMs += ms;
    this.stepWallClock(ms);
  }

  stepWallClock(ms: number): void {
    this.wallMs += ms;
    this.marketClock.advance(ms);
  }
}
