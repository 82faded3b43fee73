import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import Database from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createAdmin } from '../../src/members/auth/createAdmin';
import {
  getDetailsInForce,
  getProfileRow,
} from '../../src/members/profile/reading';
import { databasePath, MIGRATIONS_DIR } from '../../src/platform/paths';
import { ADMIN_LOGIN } from '../support/scenario';
import { TestMarket } from '../support/testMarket';

const FIRST_RELEASE_MIGRATION_COUNT = 12;

const APPROVED = {
  companyName: 'Saeng Thong Mill',
  taxId: '0105536112014',
  branchNumber: null,
  businessKind: null,
  commodities: [],
  contactName: 'Malee Wong',
  phone: '+66812345678',
  address: 'Khon Kaen',
  lat: null,
  lng: null,
  idDocUrl: '/uploads/id',
  documents: [
    {
      kind: 'rice_licence',
      url: '/uploads/rice',
      number: null,
      expiresOn: '2027-01-24',
    },
    {
      kind: 'rubber_licence',
      url: '/uploads/rubber',
      number: null,
      expiresOn: '2027-02-20',
    },
  ],
};

const REJECTED = { contactName: 'Anan Sook', idDocUrl: '/uploads/blurred' };

/** Stores a buyer as the first release did: approved for rice at revision 1, and edited since. */
function insertBuyer(
  db: Database.Database,
  userId: string,
  review: string,
  changes: object,
) {
  const details = { ...APPROVED, ...changes };
  const values = {
    ...details,
    userId,
    review,
    documents: JSON.stringify(details.documents),
    first: JSON.stringify(APPROVED),
    second: JSON.stringify(details),
  };
  for (const sql of [
    "INSERT INTO users (id, email, role, created_at) VALUES (@userId, @userId, 'buyer', 0)",
    `INSERT INTO buyer_profiles (user_id, review, reject_reason, approved_commodities, revision,
       decided_revision, company_name, tax_id, commodities, contact_name, phone, address, id_doc_url,
       documents, search_key, language, terms_version, terms_accepted_at, submitted_at, updated_at)
     VALUES (@userId, @review, iif(@review = 'rejected', 'Blurred', NULL),
       iif(@review = 'rejected', '[]', '["rice"]'), 2, iif(@review = 'rejected', 2, 1), @companyName,
       @taxId, '[]', @contactName, @phone, @address, @idDocUrl, @documents, '', 'th', 1, 0, 0, 1)`,
    'INSERT INTO profile_revisions VALUES (@userId, 1, @first, 0), (@userId, 2, @second, 1)',
    "INSERT INTO buyer_identifiers VALUES (@userId, 'taxId', @taxId)",
    "INSERT INTO licence_expiries VALUES (@userId, '2027-01-24', 0), (@userId, '2027-02-20', 0)",
    `INSERT INTO admin_actions (admin_id, action, buyer_id, facts, created_at)
     VALUES (@userId, 'buyer_approved', @userId, '{"revision":1,"commodities":["rice"]}', 0)`,
  ]) {
    db.prepare(sql).run(values);
  }
}

const market = new TestMarket({});
beforeAll(async () => {
  const db = new Database(databasePath(market.dataDir));
  for (const file of readdirSync(MIGRATIONS_DIR)
    .sort()
    .slice(0, FIRST_RELEASE_MIGRATION_COUNT))
    db.exec(readFileSync(join(MIGRATIONS_DIR, file), 'utf8'));
  db.pragma(`user_version = ${FIRST_RELEASE_MIGRATION_COUNT}`);
  insertBuyer(db, 'moved', 'verified', { address: 'Surin' });
  insertBuyer(db, 'renamed', 'verified', { companyName: 'Golden Light' });
  insertBuyer(db, 'pending', 'pending', { taxId: '0994000617721' });
  insertBuyer(db, 'rejected', 'rejected', REJECTED);
  insertBuyer(db, 'resubmitted', 'rejected', REJECTED);
  db.exec(
    "UPDATE buyer_profiles SET review = 'pending', reject_reason = NULL WHERE user_id = 'resubmitted'",
  );
  db.close();

  await market.start();
  await createAdmin(market, ADMIN_LOGIN);
  await market.admin.signIn(ADMIN_LOGIN);
  await market.runJobs();
});
afterAll(() => market.stop());

const getFile = (userId: string) =>
  market.admin.call(buyerRoutes.get, { params: { userId } });

test('a verified profile opens as it was, and needs consent to the new terms', async () => {
  expect(await getFile('moved')).toMatchObject({
    ...APPROVED,
    address: 'Surin',
    status: 'verified',
    approvedDetails: null,
    termsVersion: 1,
  });
});

test('a name that was changed without review now awaits it', async () => {
  expect(await getFile('renamed')).toMatchObject({
    status: 'verified',
    companyName: 'Golden Light',
    approvedDetails: {
      companyName: APPROVED.companyName,
      documents: APPROVED.documents,
    },
  });
});

test('a pending profile shows what was submitted', async () => {
  expect(await getFile('pending')).toMatchObject({
    ...APPROVED,
    status: 'pending',
    taxId: '0994000617721',
  });
});

describe.each(['rejected', 'resubmitted'])('a %s profile', userId => {
  test('regains the commodities of its last approval', async () => {
    expect((await getFile(userId)).approvedCommodities).toEqual(['rice']);
  });

  test('shows what was submitted', async () => {
    expect(await getFile(userId)).toMatchObject(REJECTED);
  });

  test('has its approved details in force, for its orders', () => {
    const { contactName } = getDetailsInForce(getProfileRow(market, userId));
    expect(contactName).toBe(APPROVED.contactName);
  });
});

test('stored names are matched along with stored identifiers', async () => {
  expect((await getFile('moved')).duplicates).toContainEqual(
    expect.objectContaining({
      userId: 'rejected',
      shares: ['taxId', 'contactName', 'companyName'],
    }),
  );
});

test('an ended licence is told, and no reminder is repeated', () => {
  expect(
    market.store.all("SELECT type FROM notifications WHERE user_id = 'moved'"),
  ).toEqual([{ type: 'licence_expired' }]);
});
