import { describe, expect, it } from '@jest/globals';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { Refusal } from '@kwian/core/contract/common/refusal';
import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { Countdown } from '../../src/presentation/components/data/Countdown';
import { PagedList } from '../../src/presentation/components/data/PagedList';
import { useApiList } from '../../src/presentation/hooks/api/useApiList';
import { useApiMutation } from '../../src/presentation/hooks/api/useApiMutation';
import { useUsdRate } from '../../src/presentation/hooks/auctions/useUsdRate';
import { useDraft } from '../../src/presentation/hooks/session/useDraft';
import { useOptionalUser } from '../../src/presentation/hooks/session/useUser';
import { useUnreadCount } from '../../src/presentation/screens/notifications/hooks/useUnreadCount';
import { takeBreaches } from '../support/contractCheck';
import { fromNow, page, sampleAuction } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

const OFFLINE = 'Offline – data may be stale';
const outage = new Refusal('internal', { status: 500, en: 'Down', th: 'ล่ม' });
const lots = (...ids: string[]) => ids.map(id => sampleAuction({ id }));
const press = (name: string) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));
const saved = (app: TestApp) => [...app.device.stored.values()].join();
const untilSaved = (app: TestApp, text: string) =>
  waitFor(() => expect(saved(app)).toContain(text));

function Lots() {
  return (
    <PagedList
      list={useApiList(auctionRoutes.list, {})}
      keyOf={auction => auction.id}
      renderItem={auction => <Text>{auction.id}</Text>}
      empty={<Text>Nothing</Text>}
    />
  );
}

describe('a list', () => {
  it('goes from skeleton to error, and on retry to its empty state', async () => {
    const app = new TestApp();
    let fail = () => {};
    app.api.respond(
      auctionRoutes.list,
      () => new Promise((_, reject) => (fail = () => reject(outage))),
    );
    await app.show(<Lots />);
    expect(screen.queryByRole('progressbar')).not.toBeNull();
    await settle(fail);
    expect(screen.queryByText('Down')).not.toBeNull();

    app.api.answer(auctionRoutes.list, page([]));
    await press('Try again');
    expect(screen.queryByText('Nothing')).not.toBeNull();
  });

  it('adds pages, showing once an item that is on two of them', async () => {
    const app = new TestApp();
    app.api.respond(auctionRoutes.list, ({ query }) =>
      query?.cursor
        ? page(lots('lot-b', 'lot-c'))
        : page(lots('lot-a', 'lot-b'), 'next'),
    );
    await app.show(<Lots />);
    await press('Load more');
    expect(screen.getAllByText(/^lot-/)).toHaveLength(3);
  });

  it('keeps its copy under the banner while the server fails', async () => {
    const app = new TestApp();
    app.api.answer(auctionRoutes.list, page(lots('lot-a')));
    await app.show(<Lots />);
    app.api.refuse(auctionRoutes.list, outage);
    await app.emit('data:changed', { areas: ['auctions'] });
    expect(screen.queryByText('lot-a')).not.toBeNull();
    expect(screen.queryByText('Updating – data may be stale')).not.toBeNull();
  });

  it('fetches again for a change that came during a fetch', async () => {
    const app = new TestApp();
    let arrive = () => {};
    app.api.respond(
      auctionRoutes.list,
      () => new Promise(resolve => (arrive = () => resolve(page(lots('old'))))),
    );
    await app.show(<Lots />);
    app.api.answer(auctionRoutes.list, page(lots('new')));
    await app.emit('data:changed', { areas: ['auctions'] });
    await app.emit('data:changed', { areas: ['auctions'] });
    await settle(arrive);
    expect(screen.queryByText('new')).not.toBeNull();
    expect(app.api.callsTo(auctionRoutes.list)).toHaveLength(2);
  });

  it('shows its first page after a cold start offline, even if its last refetch failed, and recovers unasked', async () => {
    const before = new TestApp();
    before.api.respond(auctionRoutes.list, ({ query }) =>
      query?.cursor ? page(lots('lot-b')) : page(lots('lot-a'), 'next'),
    );
    await before.show(<Lots />);
    await press('Load more');
    before.api.timeOut(auctionRoutes.list);
    await before.emit('data:changed', { areas: ['auctions'] });
    await untilSaved(before, '"errorUpdateCount":1');
    screen.unmount();

    const app = new TestApp({ device: before.device });
    await app.setOnline(false);
    await app.show(<Lots />);
    expect(screen.getAllByText(/^lot-/)).toHaveLength(1);
    expect(screen.queryByText(OFFLINE)).not.toBeNull();

    await app.setOnline(true);
    expect(screen.queryByText('Nothing')).not.toBeNull();
    expect(screen.queryByText(OFFLINE)).toBeNull();
  });

  it('says so when it is offline without a copy', async () => {
    const app = new TestApp();
    await app.setOnline(false);
    await app.show(<Lots />);
    expect(screen.queryByText('Not on this phone yet')).not.toBeNull();
  });
});

describe('a command', () => {
  function MarkAll() {
    const { mutate } = useApiMutation(notificationRoutes.markAllRead);
    return (
      <Button title={`Read ${useUnreadCount()}`} onPress={() => mutate({})} />
    );
  }

  it('is sent once for a double tap, and refreshes its area', async () => {
    const app = new TestApp();
    app.api.answer(notificationRoutes.unreadCount, { count: 2 });
    app.api.respond(notificationRoutes.markAllRead, () =>
      app.api.answer(notificationRoutes.unreadCount, { count: 0 }),
    );
    await app.show(<MarkAll />);
    fireEvent.press(screen.getByText('Read 2'));
    await press('Read 2');
    expect(app.api.callsTo(notificationRoutes.markAllRead)).toHaveLength(1);
    expect(screen.queryByText('Read 0')).not.toBeNull();
  });

  it('fails at once while offline, and is not sent later', async () => {
    const app = new TestApp();
    app.api.timeOut(notificationRoutes.markAllRead);
    await app.show(<MarkAll />);
    await app.setOnline(false);
    await press('Read 0');
    expect(app.api.callsTo(notificationRoutes.markAllRead)).toHaveLength(1);
    await app.setOnline(true);
    expect(app.api.callsTo(notificationRoutes.markAllRead)).toHaveLength(1);
  });
});

describe('a draft', () => {
  function Note() {
    const { draft = 'Blank', saveDraft } = useDraft<string>('note');
    return <Button title={draft} onPress={() => saveDraft('Typed')} />;
  }
  const OwnNote = () => useOptionalUser() && <Note />;

  it('survives a restart, and goes at sign-out', async () => {
    const before = new TestApp();
    await before.show(<OwnNote />);
    await press('Blank');
    screen.unmount();

    const app = new TestApp({ device: before.device });
    await app.show(<OwnNote />);
    expect(screen.queryByText('Typed')).not.toBeNull();
    await settle(() => app.services.session.signOut());
    expect(saved(app)).toBe('');
  });
});

describe('the USD rate', () => {
  const Rate = () => <Text>{useUsdRate() ?? 'Hidden'}</Text>;

  it('is hidden when none is set', async () => {
    await new TestApp().show(<Rate />);
    expect(screen.queryByText('Hidden')).not.toBeNull();
  });

  it("is hidden once it is over 24 hours old by the server's clock", async () => {
    const app = new TestApp();
    app.api.answer(rateRoutes.get, {
      base: 'USD',
      thbPerUsd: 35.2,
      fetchedAt: fromNow(-DAY_MS),
    });
    await app.show(<Rate />);
    expect(screen.queryByText('35.2')).not.toBeNull();
    app.nowMs += 1;
    await screen.findByText('Hidden');
  });
});

it.each([
  [-1, '00:00'],
  [59_999, '00:59'],
  [HOUR_MS + 5 * MINUTE_MS, '1:05:00'],
  [2 * DAY_MS + 4 * HOUR_MS, '2 d 4 h'],
])('a countdown with %i ms left reads %s', async (ms, face) => {
  await new TestApp().show(<Countdown to={fromNow(ms)} />);
  expect(screen.queryByRole('timer', { name: face })).not.toBeNull();
});

it('the stand-ins report data that the contract does not allow', async () => {
  const { api, realtime } = new TestApp();
  api.answer(auctionRoutes.list, page([sampleAuction({ endsAt: 'soon' })]));
  await api.call(auctionRoutes.list, {});
  realtime.emit('auction:changed', { auctionId: '', seq: 1 });
  expect(takeBreaches()).toEqual([
    expect.stringContaining('endsAt'),
    expect.stringContaining('auctionId'),
  ]);
});
