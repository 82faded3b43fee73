import { describe, expect, it } from '@jest/globals';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { CoopHomeScreen } from '../../src/presentation/screens/coop/home/CoopHomeScreen';
import { openWizard, reachPrice } from '../offer/clerk';
import { sellerApp, sundaySchedule } from '../offer/fixtures';
import { page } from '../support/fixtures';
import { settle } from '../support/TestApp';
import { firstBid, liveLot, sellerOf } from './lots';

describe("the cooperative's Home", () => {
  it('follows the bids, and stops calling the proceeds current when offline', async () => {
    const app = sellerOf(liveLot);
    await app.show(<CoopHomeScreen />);
    await screen.findByText('Proceeds so far');
    await app.emit('bid:new', firstBid);
    expect(await screen.findByText('฿480,000')).toBeTruthy();
    expect(screen.getByText('WKBX')).toBeTruthy();

    await app.setOnline(false);
    expect(screen.getByText('Last known proceeds')).toBeTruthy();
  });

  it('does not say that there is nothing to do while the deliveries failed to load', async () => {
    const app = sellerApp();
    await app.show(<CoopHomeScreen />);
    const retry = await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByText('Nothing on offer')).toBeNull();

    app.api.answer(orderRoutes.list, page([]));
    await settle(() => fireEvent.press(retry));
    expect(await screen.findByText('Nothing on offer')).toBeTruthy();
  });

  it('keeps a paused schedule in sight', async () => {
    const app = sellerApp();
    app.api.answer(orderRoutes.list, page([]));
    app.api.answer(
      scheduleRoutes.list,
      page([{ ...sundaySchedule(), state: 'paused' }]),
    );
    await app.show(<CoopHomeScreen />);
    expect(await screen.findByText('Every Sunday at 10:00')).toBeTruthy();
    expect(screen.queryByText('Nothing on offer')).toBeNull();
  });

  it('offers to continue a draft after a restart', async () => {
    const before = sellerApp();
    await openWizard(before);
    await reachPrice();
    await cleanupAsync();

    await sellerApp({ device: before.device }).show(<CoopHomeScreen />);
    expect(await screen.findByText('Continue your offer')).toBeTruthy();
    expect(screen.getByText('Hom Mali rice')).toBeTruthy();
  });
});
