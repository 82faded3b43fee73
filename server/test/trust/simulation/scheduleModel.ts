import { isDeepStrictEqual } from 'node:util';
import { DAY, HOUR, ModelAuction, type Terms } from './auctionModel';
import type { MarketModel } from './marketModel';
import { notifyFollowers } from './notifyFollowers';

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
  /** The suspended runs whose cause is a holiday. */
  private readonly holidayRuns = new Set<ModelAuction>();
  /** It ended while running because its symbol was retired. */
  private keepsRuns = false;
  private isAnnounced = false;

  constructor(
    readonly id: string,
    readonly sellerId: string,
    public terms: Terms,
    public pattern: Pattern,
    private readonly model: MarketModel,
  ) {}

  /** Follows the holidays, and returns the runs that it adds. */
  plan(now: number): ModelAuction[] {
    if (this.terms.symbol.retired && this.state !== 'ended') {
      this.keepsRuns = this.state === 'active';
      this.state = 'ended';
    }
    if (this.state !== 'active' && !this.keepsRuns) return [];

    for (const [day, run] of this.unopened()) {
      if (!this.runsOn(day))
        this.notifyOfHoliday(run, 'run_on_holiday', 'lot_called_off');
    }
    this.suspendRuns(day => !this.runsOn(day));
    for (const [day, run] of this.suspendedRuns) {
      if (this.runsOn(day) && run.startsAt > now) this.resumeRun(day, run);
    }
    const addedRuns = this.state === 'active' ? this.addRuns(now) : [];
    if (!this.isAnnounced)
      notifyFollowers(this.model, 'schedule_announced', this.nextRun());
    this.isAnnounced = true;
    return addedRuns;
  }

  /** Runs take the symbol's version and what changed, and keep their other terms. */
  edit(terms: Terms, pattern: Pattern, now: number) {
    const hasOtherGoods = terms.symbol !== this.terms.symbol;
    const changes = Object.entries(terms).filter(
      ([name, value]) =>
        hasOtherGoods || name === 'version' || this.terms[name] !== value,
    );
    if (hasOtherGoods)
      notifyFollowers(this.model, 'schedule_called_off', this.nextRun());
    if (hasOtherGoods || !isDeepStrictEqual(pattern, this.pattern))
      this.isAnnounced = false;
    const hasOtherTime = pattern.startTime !== this.pattern.startTime;
    this.terms = terms;
    this.pattern = pattern;
    this.suspendRuns(day => !this.runsOn(day) || this.startOn(day) <= now);
    for (const [day, run] of [...this.unopened(), ...this.suspendedRuns]) {
      if (day < dayOf(now)) continue;
      run.terms = { ...run.terms, ...Object.fromEntries(changes) };
      if (hasOtherTime) run.startsAt = this.startOn(day);
    }
  }

  moveTo(state: ModelSchedule['state']) {
    if (state === this.state) return;
    notifyFollowers(this.model, 'schedule_called_off', this.nextRun());
    this.suspendRuns(() => true);
    this.state = state;
    this.isAnnounced = false;
  }

  /** The next four runs, and all those within seven days. */
  private addRuns(now: number) {
    return Array.from({ length: 120 }, (_, ahead) => dayOf(now + ahead * DAY))
      .filter(day => this.runsOn(day) && !this.suspendedRuns.has(day))
      .filter(day =>
        this.runs.has(day)
          ? this.runs.get(day).status === 'scheduled'
          : this.startOn(day) > now,
      )
      .filter((day, index) => index < 4 || this.startOn(day) <= now + 7 * DAY)
      .filter(day => !this.runs.has(day))
      .map(day => this.createRun(day));
  }

  private suspendRuns(applies: (day: string) => boolean) {
    for (const [day, run] of this.unopened().filter(([day]) => applies(day))) {
      run.status = 'cancelled';
      this.runs.delete(day);
      this.suspendedRuns.set(day, run);
      const isHoliday =
        this.recursOn(day) &&
        !this.runsOn(day) &&
        this.startOn(day) > this.model.now;
      if (isHoliday) this.holidayRuns.add(run);
    }
  }

  private resumeRun(day: string, run: ModelAuction) {
    run.status = 'scheduled';
    this.suspendedRuns.delete(day);
    this.runs.set(day, run);
    if (this.holidayRuns.delete(run))
      this.notifyOfHoliday(run, 'run_reinstated', 'lot_announced');
  }

  private notifyOfHoliday(
    run: ModelAuction,
    staffType: string,
    followerType: string,
  ) {
    if (!this.isAnnounced) return;
    this.model.tell(this.sellerId, staffType, this.id);
    notifyFollowers(this.model, followerType, run);
  }

  private nextRun() {
    return this.unopened()
      .map(([, run]) => run)
      .sort((a, b) => a.startsAt - b.startsAt)[0];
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

  private recursOn(day: string) {
    const { weekday } = this.pattern;
    return weekday === undefined || weekday === new Date(day).getUTCDay();
  }

  private runsOn(day: string) {
    return (
      this.recursOn(day) &&
      !(this.pattern.skipsHolidays && this.model.holidays.has(day))
    );
  }

  private startOn(day: string) {
    return Date.parse(`${day}T${this.pattern.startTime}+07:00`);
  }
}
