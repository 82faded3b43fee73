import { parseArgs } from 'node:util';
import { rateInputSchema } from '@kwian/core/contract/admin/rate';
import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import { setRate } from '../admin/rate/rate';
import { SetupError, type Settings } from '../platform/settings';
import { openApiDocument } from '../platform/system/openApi';
import { runCreate, runEraseStaff, runRemove, runResetCode } from './accounts';
import { backUpContinuously, backUpOnce } from './backup/continuousBackup';
import { backUpToFolder } from './backup/folderBackup';
import { restoreMarket, simulateRestore } from './backup/restore';
import { withMarket, type CliContext } from './openMarket';
import { verifyMarket } from './verify';

const OPTIONS = {
  once: { type: 'boolean' },
  snapshot: { type: 'string' },
  'allow-missing-photos': { type: 'boolean' },
  'dry-run': { type: 'boolean' },
} as const;

interface Options {
  readonly once?: boolean;
  readonly snapshot?: string;
  readonly 'allow-missing-photos'?: boolean;
  readonly 'dry-run'?: boolean;
}

/** What a command prints. */
type Output = string | Promise<string>;

interface Command {
  /** The name, then its argument if it takes one. */
  readonly usage: string;
  readonly options?: readonly (keyof Options)[];
  readonly summary: string;
  readonly run: (
    settings: Settings,
    argument: string,
    options: Options,
  ) => Output;
}

const onMarket =
  (run: (context: CliContext, argument: string) => Output): Command['run'] =>
  (settings, argument) =>
    withMarket(settings, context => run(context, argument));

function runRate(context: CliContext, argument: string): string {
  const { thbPerUsd } = parseOrRefuse(rateInputSchema, { thbPerUsd: argument });
  setRate(context, 'command_line', thbPerUsd);
  return `One US dollar is now ${thbPerUsd} baht.`;
}

function runRestore(
  settings: Settings,
  folder: string,
  options: Options,
): Output {
  const restore = options['dry-run'] ? simulateRestore : restoreMarket;
  return restore(settings, {
    folder,
    snapshotId: options.snapshot,
    allowsMissingPhotos: options['allow-missing-photos'],
  });
}

const COMMANDS: Command[] = [
  {
    usage: 'create EMAIL',
    summary: 'Make an admin; asks for the password, or reads it from a pipe',
    run: onMarket(runCreate),
  },
  {
    usage: 'remove EMAIL',
    summary: 'Remove an admin, and sign them out everywhere',
    run: onMarket(runRemove),
  },
  {
    usage: 'reset-code EMAIL',
    summary: 'Issue the code for a forgotten password',
    run: onMarket(runResetCode),
  },
  {
    usage: 'erase-staff EMAIL',
    summary: 'File a deletion request for a removed member of staff',
    run: onMarket(runEraseStaff),
  },
  {
    usage: 'rate THB_PER_USD',
    summary: 'Set the reference rate for US dollars',
    run: onMarket(runRate),
  },
  {
    usage: 'backup',
    options: ['once'],
    summary: 'Send encrypted snapshots to RESTIC_REPOSITORY until stopped',
    run: (settings, _argument, { once }) =>
      withMarket(settings, once ? backUpOnce : backUpContinuously),
  },
  {
    usage: 'backup FOLDER',
    summary: 'Copy the database and photos, unencrypted, to a new folder',
    run: onMarket(backUpToFolder),
  },
  {
    usage: 'restore',
    options: ['snapshot', 'allow-missing-photos', 'dry-run'],
    summary: 'Fill an empty DATA_DIR from RESTIC_REPOSITORY',
    run: runRestore,
  },
  {
    usage: 'restore FOLDER',
    options: ['allow-missing-photos', 'dry-run'],
    summary: 'Fill an empty DATA_DIR from a folder',
    run: runRestore,
  },
  {
    usage: 'verify',
    summary:
      'Check the database file, and replay every closed auction against its orders',
    run: onMarket(verifyMarket),
  },
  {
    usage: 'openapi',
    summary: 'Print the OpenAPI document',
    run: () => JSON.stringify(openApiDocument(), null, 2),
  },
];

function describeCommand({ usage, options = [], summary }: Command): string {
  const flags = options.map(name =>
    OPTIONS[name].type === 'string' ? `[--${name} ID]` : `[--${name}]`,
  );
  return `  ${[usage, ...flags].join(' ')}\n      ${summary}`;
}

const USAGE = [
  'Usage: npm run admin -- COMMAND',
  ...COMMANDS.map(describeCommand),
].join('\n');

function parseWords(args: string[]): {
  positionals: string[];
  values: Options;
} {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch {
    throw new SetupError(USAGE);
  }
}

export function runCommand(settings: Settings, words: string[]): Output {
  if (words[0] === 'help' || words[0] === '--help') return USAGE;
  const { positionals, values } = parseWords(words);
  const command = COMMANDS.find(({ usage, options = [] }) => {
    const expected = usage.split(' ');
    return (
      expected[0] === positionals[0] &&
      expected.length === positionals.length &&
      Object.keys(values).every(name => options.includes(name as keyof Options))
    );
  });
  // An unset shell variable gives an empty argument, which as a folder would mean the current one.
  if (!command || positionals.includes('')) throw new SetupError(USAGE);
  return command.run(settings, positionals[1] ?? '', values);
}
