/** The market's time, whatever the phone's own clock says. */
export interface ServerClock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Asks the server for the time. Without an answer the clock runs on as it was. */
  sync(): Promise<void>;
}
