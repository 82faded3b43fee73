import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { rateInputSchema } from '@kwian/core/contract/admin/rate';
import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import {
  RESET_CODE_MINUTES,
  resetRequestSchema,
} from '@kwian/core/contract/members/auth';
import { requestStaffErasure } from '../admin/account/removedStaff';
import { storeRate } from '../admin/rate/rate';
import { createAdmin } from '../members/auth/createAdmin';
import { removeAdmin } from '../members/auth/removeAdmin';
import { issueResetCode } from '../members/auth/resetPassword';
import { systemClock } from '../platform/clock';
import type { WriteContext } from '../platform/context';
import { openStore } from '../platform/database/openStore';
import { databasePath } from '../platform/paths';
import { SetupError, type Settings } from '../platform/settings';
import { openApiDocument } from '../platform/system/openApi';
import { backUp, restore, type PhotoCount } from './backup';
import { readPassword } from './readPassword';
import { verifyOrders } from './verify';

// A busy server leaves few gaps between its writes, and a command can afford to wait.
const LOCK_WAIT_MS = 60_000;

interface Command {
  /** The name, then its argument if it takes one. */
  readonly usage: string;
  readonly summary: string;
  /** Returns what to print. */
  run(dataDir: string, argument: string): string | Promise<string>;
}

type Work = (records: WriteContext) => string | Promise<string>;

async function withRecords(dataDir: string, work: Work): Promise<string> {
  const store = openStore(dataDir, LOCK_WAIT_MS);
  try {
    return await work({ store, clock: systemClock });
  } finally {
    store.db.close();
  }
}

/** A mistyped DATA_DIR must not pass for an empty market, least of all in a backup. */
function withMarket(dataDir: string, work: Work): Promise<string> {
  if (existsSync(databasePath(dataDir))) return withRecords(dataDir, work);
  throw new SetupError(`There is no market in ${dataDir}. Check DATA_DIR.`);
}

const describeCopy = (
  { copied, missing }: PhotoCount,
  folder: string,
): string =>
  `Copied the market to ${folder}. Photos: ${copied}.` +
  (missing > 0 ? ` Warning: photos without a file: ${missing}.` : '');

const parseEmail = (argument: string): string =>
  parseOrRefuse(resetRequestSchema, { email: argument }).email;

const COMMANDS: Command[] = [
  {
    usage: 'create EMAIL',
    summary: 'Make an admin; asks for the password, or reads it from a pipe',
    run: (dataDir, email) =>
      withRecords(dataDir, async records => {
        const password = await readPassword();
        const admin = await createAdmin(records, { email, password });
        return `Made the admin ${admin.email}.`;
      }),
  },
  {
    usage: 'remove EMAIL',
    summary: 'Remove an admin, and sign them out everywhere',
    run: (dataDir, argument) =>
      withMarket(dataDir, records => {
        const email = parseEmail(argument);
        if (!removeAdmin(records, email)) {
          throw new SetupError(`No admin has the address ${email}.`);
        }
        return `Removed the admin ${email}.`;
      }),
  },
  {
    usage: 'reset-code EMAIL',
    summary: 'Issue the code for a forgotten password',
    run: (dataDir, argument) =>
      withMarket(dataDir, async records => {
        const email = parseEmail(argument);
        const code = await issueResetCode(records, email);
        if (!code) throw new SetupError(`No account has the address ${email}.`);
        return `${code} is the code for ${email}, good once and for ${RESET_CODE_MINUTES} minutes.`;
      }),
  },
  {
    usage: 'erase-staff EMAIL',
    summary: 'File a deletion request for a removed member of staff',
    run: (dataDir, argument) =>
      withMarket(dataDir, records => {
        const email = parseEmail(argument);
        if (!requestStaffErasure(records, email)) {
          throw new SetupError(
            `No removed member of staff has the address ${email}.`,
          );
        }
        return `Filed a deletion request for ${email}. An admin completes it in the app.`;
      }),
  },
  {
    usage: 'rate THB_PER_USD',
    summary: 'Set the reference rate for US dollars',
    run: (dataDir, typed) =>
      withMarket(dataDir, records => {
        const rate = parseOrRefuse(rateInputSchema, { thbPerUsd: typed });
        storeRate(records, rate.thbPerUsd);
        return `One US dollar is now ${rate.thbPerUsd} baht.`;
      }),
  },
  {
    usage: 'backup FOLDER',
    summary:
      'Copy the database and photos to a new folder; the server may be running',
    run: (dataDir, folder) =>
      withMarket(dataDir, async ({ store }) =>
        describeCopy(await backUp(store.db, dataDir, resolve(folder)), folder),
      ),
  },
  {
    usage: 'restore FOLDER',
    summary: 'Fill an empty DATA_DIR from a backup',
    run: async (dataDir, folder) =>
      describeCopy(await restore(folder, dataDir), dataDir),
  },
  {
    usage: 'verify',
    summary: 'Replay every closed auction, and report any order that differs',
    run: dataDir => withMarket(dataDir, verifyOrders),
  },
  {
    usage: 'openapi',
    summary: 'Print the OpenAPI document',
    run: () => JSON.stringify(openApiDocument(), null, 2),
  },
];

const USAGE = [
  'Usage: npm run admin -- COMMAND',
  ...COMMANDS.map(({ usage, summary }) => `  ${usage.padEnd(19)}${summary}`),
].join('\n');

export function runCommand(
  { DATA_DIR }: Settings,
  words: string[],
): string | Promise<string> {
  if (words[0] === 'help' || words[0] === '--help') return USAGE;
  const command = COMMANDS.find(({ usage }) => {
    const expected = usage.split(' ');
    return expected[0] === words[0] && expected.length === words.length;
  });
  if (!command) throw new SetupError(USAGE);
  return command.run(DATA_DIR, words[1] ?? '');
}
