import { expect, it, jest } from '@jest/globals';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { sharing } from '../../src/data/device/sharing';
import { system } from '../../src/data/device/system';
import { runOn } from './platform';

jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { dismissedAction: true, success: false, message: '' };
  }),
}));

it.each([
  ['ios', 'orders.csv'],
  ['android', 'orders'],
] as const)(
  'hands %s a Thai spreadsheet intact, named %s',
  async (os, filename) => {
    runOn(os);
    const base64 = Buffer.from('\uFEFFสหกรณ์,100% ฿\r\n').toString('base64');
    await sharing.shareFile({
      name: 'orders.csv',
      mimeType: 'text/csv',
      base64,
    });
    expect(jest.mocked(Share.open).mock.lastCall[0]).toMatchObject({
      url: `data:text/csv;base64,${base64}`,
      filename,
      useInternalStorage: true,
    });
  },
);

it('takes a closed share sheet for no failure', async () => {
  await expect(sharing.shareText('Order', '30 t')).resolves.toBeUndefined();
});

it('dials a number without its spaces and dashes', async () => {
  await system.dial('+66 81-234-5678');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+66812345678');
});
