import type { ServerClock } from '../../domain/serverClock';

// React Native provides it, but its type definitions leave it out.
declare const performance: { now(): number };

interface Anchor {
  /** Server time minus the monotonic clock. */
  offsetMs: number;
  /** The most by which the offset can be wrong. */
  errorMs: number;
}

/**
 * Counts on from the server's time with the phone's monotonic clock, which changing the
 * date or time zone cannot move. It may stop while the phone sleeps, so sync on waking.
 */
export function createServerClock(
  askServerMs: () => Promise<number>,
): ServerClock {
  let anchor: Anchor | undefined;

  async function measure(): Promise<Anchor> {
    const sentAt = performance.now();
    const serverMs = await askServerMs();
    const errorMs = (performance.now() - sentAt) / 2;
    return { offsetMs: serverMs - (sentAt + errorMs), errorMs };
  }

  // A slow answer says little, so it replaces a sharper anchor only by contradicting it.
  const improves = (sample: Anchor): boolean =>
    !anchor ||
    sample.errorMs <= anchor.errorMs ||
    Math.abs(sample.offsetMs - anchor.offsetMs) > sample.errorMs;

  return {
    now: () =>
      anchor ? Math.round(performance.now() + anchor.offsetMs) : Date.now(),
    async sync() {
      const sample = await measure().catch(() => null);
      if (sample && improves(sample)) anchor = sample;
    },
  };
}
