import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { operationRoutes } from '@kwian/core/contract/admin/operations';
import { MAX_VOLUME_T } from '@kwian/core/limits';
import Database from 'better-sqlite3';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { databasePath, signingKeyPath } from '../src/platform/paths';
import { foundOnDisk } from '../test/support/disk';
import { Program, startProduction } from '../test/support/program';
import { taxIdNumber } from '../test/support/samples';
import { ADMIN_LOGIN } from '../test/support/scenario';
import { createResticEnvironment } from './resticEnvironment';

const rootDir = mkdtempSync(join(tmpdir(), 'kwian-'));
const [lostDir, newDir] = [join(rootDir, 'lost'), join(rootDir, 'new host')];
const restic = createResticEnvironment(rootDir);
const taxId = taxIdNumber(4242);

const { server, market } = await startProduction(lostDir);
const programs = [server];
afterAll(async () => {
  await Promise.all(programs.map(program => program.kill()));
  rmSync(rootDir, { recursive: true, force: true });
});

async function startProgram(
  name,
  DATA_DIR: string,
  words: string[] = [],
  environment = {},
) {
  const program = await Program.start(
    name,
    { DATA_DIR, ...restic, ...environment },
    { words },
  );
  programs.push(program);
  return program;
}

/** Repeats `request` until the server is killed, and returns each answer with its time. */
async function repeatUntilKilled(request: () => Promise<object>) {
  const answers = [];
  try {
    for (;;) {
      answers.push({ ...(await request()), acknowledgedAt: Date.now() });
      await sleep(20);
    }
  } catch (error) {
    if (!server.child.killed) throw error;
  }
  return answers;
}

async function loseHostUnderBidding() {
  const buyer = await market.buyer({ taxId });
  const { seller } = await market.cooperative();
  const auction = await market.offer(seller, { volumeT: MAX_VOLUME_T });
  const photos = [];
  async function uploadPhoto() {
    const url = await market.photo(buyer);
    photos.push({ url, bytes: (await buyer.request('GET', url)).body });
  }
  await uploadPhoto();
  const firstBackup = await startProgram('admin', lostDir, [
    'backup',
    '--once',
  ]);
  expect(await firstBackup.ended).toEqual({
    code: 0,
    output: 'Sent a snapshot.\n',
  });

  await uploadPhoto();
  const bidding = repeatUntilKilled(() =>
    market.bid(buyer, auction, 1, 15_000),
  );
  const backup = await startProgram('admin', lostDir, ['backup']);
  const takenAt = Number(await backup.printed(/"takenAt":(\d+)/));
  const storage = await market.admin.call(operationRoutes.storageStatus);
  expect(storage.backup).toMatchObject({ isStale: false });
  await Promise.all([server.kill(), backup.kill()]);

  const bids = await bidding;
  const signingKey = readFileSync(signingKeyPath(lostDir), 'utf8');
  expect(foundOnDisk(lostDir, [taxId])).toEqual([taxId]);
  rmSync(lostDir, { recursive: true });
  return { buyer, auction, photos, bids, takenAt, signingKey };
}

let lost: Awaited<ReturnType<typeof loseHostUnderBidding>>;
beforeAll(async () => {
  lost = await loseHostUnderBidding();
  const restore = await startProgram('admin', newDir, ['restore']);
  expect(await restore.ended).toMatchObject({
    code: 0,
    output: expect.stringContaining('Photos: 3.'),
  });
  market.url = await (await startProgram('main', newDir)).url();
  await market.admin.signIn(ADMIN_LOGIN);
});

it('restores every bid that was acknowledged before the last snapshot began', () => {
  const expectedIds = lost.bids
    .filter(bid => bid.acknowledgedAt <= lost.takenAt)
    .map(bid => bid.id);
  const db = new Database(databasePath(newDir), { readonly: true });
  const restoredIds = db
    .prepare("SELECT auction_id || '_' || seq FROM bids")
    .pluck()
    .all();
  db.close();

  expect(expectedIds.length).toBeGreaterThan(0);
  expect(restoredIds).toEqual(expect.arrayContaining(expectedIds));
});

it('restores every photo', async () => {
  const buyer = await market.signInAgain(lost.buyer);
  for (const { url, bytes } of lost.photos) {
    expect(await buyer.request('GET', url)).toMatchObject({
      status: 200,
      body: bytes,
    });
  }
});

it('restores the signing key, but no session', async () => {
  expect(readFileSync(signingKeyPath(newDir), 'utf8')).toBe(lost.signingKey);
  expect((await lost.buyer.request('GET', '/profile')).status).toBe(401);
  expect(await lost.buyer.renew()).toBe(false);
});

it('holds the auction, and numbers its next bid after the lost ones', async () => {
  expect((await market.auction(lost.auction)).heldAt).not.toBeNull();

  await market.resumeAuction(lost.auction);
  const bid = await market.bid(
    await market.signInAgain(lost.buyer),
    lost.auction,
    1,
    15_000,
  );
  expect(bid.seq).toBeGreaterThan(lost.bids.at(-1).seq);
});

it("leaves no tax ID or signing key in the repository's bytes", () => {
  expect(
    foundOnDisk(restic.RESTIC_REPOSITORY, [taxId, lost.signingKey]),
  ).toEqual([]);
});

it('restores nothing with a wrong password', async () => {
  const restore = await startProgram(
    'admin',
    join(rootDir, 'other'),
    ['restore'],
    {
      RESTIC_PASSWORD_FILE: import.meta.filename,
    },
  );
  expect(await restore.ended).toMatchObject({
    code: 1,
    output: expect.stringContaining('wrong password'),
  });
});
