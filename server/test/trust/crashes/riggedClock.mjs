// Preloaded into the production server, so that no test waits for an auction to end.
import { writeSync } from 'node:fs';

const { CLOCK_AHEAD_MS, CLOCK_LEAP_MS, FATAL_READING } = process.env;
const realNow = Date.now;
let aheadMs = Number(CLOCK_AHEAD_MS);
let readingsLeft = 0;

process.on('SIGUSR2', () => {
  aheadMs += Number(CLOCK_LEAP_MS);
  readingsLeft = Number(FATAL_READING);
});

// A close reads the clock after each order that it makes. No signal from outside could
// be sure to land there, in the middle of its transaction.
Date.now = () => {
  const isClosing =
    readingsLeft > 0 && new Error().stack.includes('closeAuction');
  if (isClosing && --readingsLeft === 0) {
    writeSync(process.stdout.fd, 'killed while closing\n');
    process.kill(process.pid, 'SIGKILL');
  }
  return realNow() + aheadMs;
};
