import { DAY, HOUR, ModelAuction, type Terms } from './auctionModel';

export interface Pattern {
  /** Absent for every day. */
  readonly weekday?: number;
  readonly startTime: string;
  readonly skipsHolidays: boolean;
}

export const dayOf = (ms: number) =>
  new Date(ms + 7 * HOUR).toISOString().slice(0, 10);

export class ModelSchedule {
  state: 'active' | 'paused' | 'ended' = 'active';
  /** By day. A skipped run stays here; a suspended run moves to `suspendedRuns`. */
  private readonly runs = new Map<string, ModelAuction>();
  private readonly suspendedRuns = new Map<string, ModelAuction>();

  constructor(
    readonly id: string,
    readonly sellerId: string,
    public terms: Terms,
    public pattern: Pattern,
    private readonly holidays: Set<string>,
  ) {}

  /** Adds the next run, and all those within seven days. */
  plan(now: number): ModelAuction[] {
    if (this.terms.symbol.retired) this.state = 'ended';
    if (this.state !== 'active') return [];
    this.suspendRuns(day => !this.runsOn(day));

    return Array.from({ length: 50 }, (_, ahead) => dayOf(now + ahead * DAY))
      .filter(day => this.runsOn(day) && this.startOn(day) > now)
      .filter(
        day => (this.runs.get(day)?.status ?? 'scheduled') === 'scheduled',
      )
      .filter((day, place) => place === 0 || this.startOn(day) <= now + 7 * DAY)
      .filter(day => !this.runs.has(day))
      .flatMap(day => (this.resumeRun(day) ? [] : [this.createRun(day)]));
  }

  /** Runs take the symbol's version and what changed, and keep their other terms. */
  edit(terms: Terms, pattern: Pattern, now: number) {
    const changes = Object.entries(terms).filter(
      ([name, value]) => name === 'version' || this.terms[name] !== value,
    );
    this.terms = terms;
    this.pattern = pattern;
    this.suspendRuns(day => !this.runsOn(day) || this.startOn(day) <= now);
    for (const [day, run] of [...this.unopened(), ...this.suspendedRuns]) {
      if (day < dayOf(now)) continue;
      run.terms = { ...run.terms, ...Object.fromEntries(changes) };
      run.startsAt = this.startOn(day);
    }
  }

  moveTo(state: ModelSchedule['state']) {
    if (state !== this.state) this.suspendRuns(() => true);
    this.state = state;
  }

  private suspendRuns(applies: (day: string) => boolean) {
    for (const [day, run] of this.unopened().filter(([day]) => applies(day))) {
      run.status = 'cancelled';
      this.runs.delete(day);
      this.suspendedRuns.set(day, run);
    }
  }

  /** Returns false if `day` has no suspended run. */
  private resumeRun(day: string) {
    const run = this.suspendedRuns.get(day);
    if (!run) return false;
    run.status = 'scheduled';
    this.suspendedRuns.delete(day);
    this.runs.set(day, run);
    return true;
  }

  private createRun(day: string) {
    const { sellerId, terms, id } = this;
    const run = new ModelAuction(sellerId, terms, this.startOn(day), id);
    this.runs.set(day, run);
    return run;
  }

  private unopened() {
    return [...this.runs].filter(([, run]) => run.status === 'scheduled');
  }

  private runsOn(day: string) {
    const { weekday, skipsHolidays } = this.pattern;
    if (skipsHolidays && this.holidays.has(day)) return false;
    return weekday === undefined || weekday === new Date(day).getUTCDay();
  }

  private startOn(day: string) {
    return Date.parse(`${day}T${this.pattern.startTime}+07:00`);
  }
}
