/** Something that happened in the market's past. */
export interface Step {
  atMs: number;
  act: () => Promise<unknown>;
}

/** Steps that depend on one another, earliest first. */
export type Story = [Step, ...Step[]];

/** Lets the server's jobs run at this time, so that an auction closes when it should. */
export const pauseAt = (atMs: number): Step => ({
  atMs,
  act: () => Promise.resolve(),
});
