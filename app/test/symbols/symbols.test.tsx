import { describe, expect, test } from '@jest/globals';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { fireEvent, screen } from '@testing-library/react-native';
import { AdminSymbolsScreen } from '../../src/presentation/screens/admin/market/AdminSymbolsScreen';
import { ReviseSymbolScreen } from '../../src/presentation/screens/symbols/ReviseSymbolScreen';
import { SymbolDetailScreen } from '../../src/presentation/screens/symbols/SymbolDetailScreen';
import { SymbolsScreen } from '../../src/presentation/screens/symbols/SymbolsScreen';
import { homMali } from '../offer/fixtures';
import { fromNow, page, sampleAuction } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

const CASSAVA = homMali(14, {
  commodity: 'other',
  form: 'dried',
  name: { th: 'มันเส้น', en: 'Cassava chips' },
  owner: { id: 'coop-1', name: 'Phimai Cooperative' },
  usage: 'owner_only',
  version: 3,
});
const route = { params: { symbolId: CASSAVA.id } };

const press = name =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));

async function showScreen(element, role, changes = {}) {
  const app = new TestApp({ role });
  const { clearingPrices, ...listed } = { ...CASSAVA, ...changes };
  app.api.answer(symbolRoutes.list, page([listed]));
  app.api.answer(symbolRoutes.get, { ...listed, clearingPrices });
  await app.show(element);
  return app;
}

test('a retired symbol is marked, and can be unfollowed', async () => {
  const app = await showScreen(<SymbolsScreen />, 'buyer', {
    retiredAt: fromNow(0),
    followed: true,
  });
  expect(screen.getByText('Retired')).toBeOnTheScreen();
  await press(/Unfollow/);
  expect(app.api.callsTo(symbolRoutes.unfollow)).toMatchObject([route]);
});

test('the price history says that it is the last 10', async () => {
  const sale = {
    auctionId: 'lot-1',
    symbolVersion: 3,
    closedAt: fromNow(0),
    priceTHB: 7100,
    lowTHB: 7100,
    highTHB: 7100,
    soldT: 10,
  };
  await showScreen(<SymbolDetailScreen route={route} />, 'buyer', {
    clearingPrices: [sale],
  });
  expect(screen.getByText('Last 10 clearing prices')).toBeOnTheScreen();
});

test.each([
  ['an announcement', 'scheduled', 0, 0],
  ['a bid', 'live', 10, 0],
  ['an unsold lot', 'closed', 0, 0],
  ['a sale', 'closed', 10, 1],
])(
  'the quote of %s (%s, %d t) causes %d requests for prices',
  async (_, status, coveredT, expected) => {
    const app = await showScreen(<SymbolsScreen />, 'buyer');
    const callCount = app.api.callsTo(symbolRoutes.list).length;
    await app.emit('market:quotes', [
      { ...sampleAuction(), auctionId: 'lot-1', seq: 1, status, coveredT },
    ]);
    expect(app.api.callsTo(symbolRoutes.list)).toHaveLength(
      callCount + expected,
    );
  },
);

describe('Manage symbols', () => {
  test("shows each symbol's version and owner", async () => {
    await showScreen(<AdminSymbolsScreen />, 'admin');
    expect(screen.getByText('Version 3')).toBeOnTheScreen();
    expect(screen.getByText('Defined by Phimai Cooperative')).toBeOnTheScreen();
  });

  test('opens a symbol from its card', async () => {
    const app = await showScreen(<AdminSymbolsScreen />, 'admin');
    await press(/Cassava chips/);
    expect(app.visits).toMatchObject([{ name: 'SymbolDetail', ...route }]);
  });
});

describe('a revision', () => {
  test.each([
    ['seller', 'unused', 2],
    ['seller', 'owner_only', 0],
    ['admin', 'shared', 2],
  ])(
    'by the %s of a symbol that is %s has %d fields for the grade and Thai name',
    async (role, usage, expected) => {
      await showScreen(<ReviseSymbolScreen route={route} />, role, { usage });
      expect(screen.queryAllByLabelText(/^(Grade|Name in Thai)$/)).toHaveLength(
        expected,
      );
    },
  );

  test('sends locked goods unchanged', async () => {
    const app = await showScreen(
      <ReviseSymbolScreen route={route} />,
      'seller',
    );
    await press('Next');
    await settle(() =>
      fireEvent.changeText(screen.getByDisplayValue('14'), '13'),
    );
    await press('Next');
    await press('Next');
    await press('Save as version 4');
    expect(app.api.callsTo(symbolRoutes.revise)).toMatchObject([
      {
        body: {
          name: CASSAVA.name,
          grade: CASSAVA.grade,
          limits: [{ max: 13 }],
        },
      },
    ]);
  });

  test('is based on the version that it opened with', async () => {
    const app = await showScreen(<ReviseSymbolScreen route={route} />, 'admin');
    await settle(() =>
      fireEvent.changeText(screen.getByLabelText('Grade'), 'B'),
    );
    app.api.answer(symbolRoutes.get, { ...CASSAVA, version: 4 });
    await app.emit('data:changed', { areas: ['symbols'] });
    for (let step = 0; step < 3; step++) await press('Next');
    await press(/Save as version/);
    expect(app.api.callsTo(symbolRoutes.revise)).toMatchObject([
      { body: { version: 3 } },
    ]);
  });

  test('warns an admin who renames offered goods', async () => {
    await showScreen(<ReviseSymbolScreen route={route} />, 'admin');
    await settle(() =>
      fireEvent.changeText(screen.getByLabelText('Name in Thai'), 'เมล็ดกาแฟ'),
    );
    for (let step = 0; step < 3; step++) await press('Next');
    expect(screen.getByText(/This renames goods/)).toBeOnTheScreen();
  });
});
