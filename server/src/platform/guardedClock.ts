import { MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type { Logger } from 'pino';
import { systemClock, type Clock } from './clock';

const SAMPLE_INTERVAL_MS = 100;
const MAX_STALL_MS = 3 * SECOND_MS;
const MAX_DRIFT_MS = SECOND_MS;
const STEADY_AFTER_MS = MINUTE_MS;

/** The host's two clocks. They are compared with each other, never with the market's clock. */
export interface HostClocks {
  getWallMs(): number;
  getMonotonicMs(): number;
}

export const systemHostClocks: HostClocks = {
  getWallMs: () => systemClock.now(),
  getMonotonicMs: () => performance.now(),
};

/**
 * Detects stalls of this process and steps of the system clock. After a step it counts on
 * from the earlier time, until the system clock has been steady for STEADY_AFTER_MS.
 */
export class GuardedClock implements Clock {
  /** When the latest outage began, until the auction engine has dealt with it. */
  outageStartedAt: number | undefined;
  private lastMonotonicMs: number;
  private wallOffsetMs: number;
  private pendingStepMs = 0;
  private isStepReported = false;
  private steppedAtMonotonicMs: number | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly source: Clock,
    private readonly host: HostClocks,
    private readonly log: Logger,
  ) {
    this.lastMonotonicMs = host.getMonotonicMs();
    this.wallOffsetMs = host.getWallMs() - this.lastMonotonicMs;
  }

  get isSteady(): boolean {
    return this.steppedAtMonotonicMs === undefined;
  }

  /** Samples the clocks while the server is idle, so that any long gap is a stall. */
  start(): void {
    this.timer = setInterval(() => this.now(), SAMPLE_INTERVAL_MS).unref();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  now(): number {
    // A stall or step between the readings invalidates them, so they are taken again.
    for (;;) {
      const sourceMs = this.source.now();
      if (!this.detectDiscontinuity()) return sourceMs - this.pendingStepMs;
    }
  }

  reportOutage(startedAt: number): void {
    this.outageStartedAt = Math.min(
      startedAt,
      this.outageStartedAt ?? Infinity,
    );
  }

  private detectDiscontinuity(): boolean {
    const wallMs = this.host.getWallMs();
    const monotonicMs = this.host.getMonotonicMs();
    const gapMs = Math.round(monotonicMs - this.lastMonotonicMs);
    const stepMs = Math.round(wallMs - monotonicMs - this.wallOffsetMs);
    this.lastMonotonicMs = monotonicMs;

    if (gapMs > MAX_STALL_MS) {
      this.log.warn({ gapMs }, 'the server did not run');
      this.reportOutage(this.source.now() - this.pendingStepMs - gapMs);
    }
    // A pause between the two readings would look like a step.
    if (gapMs > MAX_DRIFT_MS) return true;
    this.wallOffsetMs = wallMs - monotonicMs;

    if (Math.abs(stepMs) > MAX_DRIFT_MS) {
      this.log.error({ stepMs }, 'the system clock stepped');
      this.pendingStepMs += stepMs;
      this.steppedAtMonotonicMs = monotonicMs;
      return true;
    }
    if (this.steppedAtMonotonicMs !== undefined)
      this.followStep(monotonicMs - this.steppedAtMonotonicMs);
    return false;
  }

  /** A step that is not undone at once is an outage, so no auction runs out while none may close. */
  private followStep(steadyForMs: number): void {
    const isAccepted = steadyForMs >= STEADY_AFTER_MS;
    const isLasting =
      steadyForMs > MAX_STALL_MS && Math.abs(this.pendingStepMs) > MAX_DRIFT_MS;
    // It is reported again on acceptance, when the market's time makes the jump.
    if (isLasting && (isAccepted || !this.isStepReported)) {
      this.reportOutage(this.source.now() - this.pendingStepMs);
    }
    this.isStepReported = isLasting && !isAccepted;
    if (!isAccepted) return;
    this.pendingStepMs = 0;
    this.steppedAtMonotonicMs = undefined;
  }
}
