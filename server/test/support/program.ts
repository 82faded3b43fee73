import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { systemClock } from '../../src/platform/clock';
import type { Environment } from '../../src/platform/settings';
import { ADMIN_LOGIN, Scenario } from './scenario';

const SERVER_DIR = fileURLToPath(new URL('../..', import.meta.url));

let building: Promise<unknown> | undefined;

interface Ending {
  /** Null if a signal killed it. */
  readonly code: number | null;
  readonly output: string;
}

/** One of the production bundles, as a process of its own on a free loopback port. */
export class Program {
  /** Standard output and standard error so far. */
  output = '';
  readonly ended: Promise<Ending>;

  private constructor(readonly child: ChildProcess) {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        child.emit('output');
      });
    }
    this.ended = new Promise(resolve =>
      child.on('close', code => resolve({ code, output: this.output })),
    );
  }

  /** Runs `npm run build` first, once in each test process. */
  static async start(
    name: 'main' | 'admin' | 'gateway',
    environment: Environment,
    { words = [], input = '' }: { words?: string[]; input?: string } = {},
  ): Promise<Program> {
    building ??= promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'build.ts'],
      { cwd: SERVER_DIR },
    );
    await building;
    const child = spawn(process.execPath, [`dist/${name}.js`, ...words], {
      cwd: SERVER_DIR,
      env: { PORT: '0', ...environment },
    });
    child.stdin.end(input);
    return new Program(child);
  }

  /** The first group of `pattern`, once the output matches it. */
  async printed(pattern: RegExp): Promise<string> {
    let ending: unknown;
    for (;;) {
      const match = pattern.exec(this.output);
      if (match) return match[1] ?? match[0];
      if (ending) throw new Error(`The program ended:\n${this.output}`);
      ending = await Promise.race([
        new Promise(printed => this.child.once('output', printed)),
        this.ended,
      ]);
    }
  }

  /** Waits until it listens. */
  url(): Promise<string> {
    return this.printed(/"url":"([^"]+)"/);
  }

  kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<Ending> {
    this.child.kill(signal);
    return this.ended;
  }
}

/** `npm run admin -- ...words`, run to its end. */
export async function runAdmin(
  dataDir: string,
  words: string[],
  input?: string,
): Promise<Ending> {
  const admin = await Program.start(
    'admin',
    { DATA_DIR: dataDir },
    { words, input },
  );
  return admin.ended;
}

/** The production server on an empty `dataDir`, with one admin signed in. */
export async function startProduction(
  dataDir: string,
  environment: Environment = {},
): Promise<{ server: Program; market: Scenario }> {
  const server = await Program.start('main', {
    DATA_DIR: dataDir,
    RATE_LIMIT_SCALE: '100000',
    ...environment,
  });
  const market = new Scenario(await server.url(), systemClock);
  await runAdmin(dataDir, ['create', ADMIN_LOGIN.email], ADMIN_LOGIN.password);
  await market.admin.signIn(ADMIN_LOGIN);
  return { server, market };
}
