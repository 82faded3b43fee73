import type { CommandContext } from '../context';
import type { Job } from './job';

/** Runs each job at its own pace, never two turns of one job at once. */
export class JobRunner<Context extends CommandContext> {
  private readonly running = new Map<Job<Context>, Promise<boolean>>();
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly context: Context,
    private readonly jobs: readonly Job<Context>[],
  ) {}

  /** Runs every job once, in order, and returns the names of those that failed. */
  async runAll(jobs = this.jobs): Promise<string[]> {
    const failed = [];
    for (const job of jobs) {
      // A turn already under way may have read an earlier time.
      await this.running.get(job);
      if (!(await this.run(job))) failed.push(job.name);
    }
    return failed;
  }

  async catchUp(): Promise<void> {
    await this.runAll(this.jobs.filter(job => !job.isDeferred));
  }

  start(): void {
    this.timers = this.jobs.map(job =>
      setInterval(() => void this.run(job), job.everyMs),
    );
  }

  async stop(): Promise<void> {
    for (const timer of this.timers.splice(0)) clearInterval(timer);
    await Promise.all(this.running.values());
  }

  private run(job: Job<Context>): Promise<boolean> {
    const turn =
      this.running.get(job) ??
      this.attempt(job).finally(() => this.running.delete(job));
    this.running.set(job, turn);
    return turn;
  }

  private async attempt(job: Job<Context>): Promise<boolean> {
    try {
      await job.run(this.context);
      return true;
    } catch (error) {
      this.context.log.error({ err: error, job: job.name }, 'job failed');
      return false;
    }
  }
}
