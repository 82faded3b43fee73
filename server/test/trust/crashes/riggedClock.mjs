// Preloaded into the production server, so that no test waits for an auction to end.
import { writeSync } from 'node:fs';

const { CLOCK_AHEAD_MS, CLOCK_LEAP_MS, FATAL_READING } = process.env;
// Under the server's threshold for a stall, so that a leap is time spent running.
const STEP_MS = 1500;

const getRealWallMs = Date.now;
const getRealMonotonicMs = performance.now.bind(performance);
let aheadMs = Number(CLOCK_AHEAD_MS);
let leapLeftMs = 0;
let readingsLeft = 0;

process.on('SIGUSR2', () => {
  leapLeftMs = Number(CLOCK_LEAP_MS);
  readingsLeft = Number(FATAL_READING);
});

const isCalledFrom = name => new Error().stack.includes(name);

// Both clocks advance together, between one of the server's samples and the next.
performance.now = () => {
  const monotonicMs = getRealMonotonicMs() + aheadMs;
  if (leapLeftMs > 0 && isCalledFrom('detectDiscontinuity')) {
    leapLeftMs -= STEP_MS;
    aheadMs += STEP_MS;
  }
  return monotonicMs;
};

// A close reads the clock after each order that it makes. No signal from outside could
// be sure to land there, in the middle of its transaction.
Date.now = () => {
  if (
    readingsLeft > 0 &&
    isCalledFrom('createOrders') &&
    --readingsLeft === 0
  ) {
    writeSync(process.stdout.fd, 'killed while closing\n');
    process.kill(process.pid, 'SIGKILL');
  }
  return getRealWallMs() + aheadMs;
};
