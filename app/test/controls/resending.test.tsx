import { expect, it, jest } from '@jest/globals';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Route } from '@kwian/core/contract/common/route';
import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { HOUR_MS } from '@kwian/core/limits';
import { screen } from '@testing-library/react-native';
import { Button } from '../../src/presentation/components/controls/Button';
import { AppText } from '../../src/presentation/components/display/AppText';
import { useApiMutation } from '../../src/presentation/hooks/api/useApiMutation';
import { errorMessage } from '../../src/presentation/i18n/errorMessage';
import { tap } from '../offer/clerk';
import type { FakeDevice } from '../support/FakeDevice';
import { settle, TestApp } from '../support/TestApp';

const HOLIDAY = { day: '2027-04-13', name: 'Songkran' };
const SYMBOL = { params: { symbolId: 'rice' } };
const COMMANDS: [string, Route, object][] = [
  ['Add', holidayRoutes.add, { body: HOLIDAY }],
  ['Set', rateRoutes.set, { body: { thbPerUsd: 33 } }],
  ['Follow', symbolRoutes.follow, SYMBOL],
  ['Unfollow', symbolRoutes.unfollow, SYMBOL],
];

function Command({
  command: [label, route, input],
}: {
  command: (typeof COMMANDS)[number];
}) {
  const { mutate, error } = useApiMutation(route);
  return (
    <>
      <Button label={label} onPress={() => mutate(input)} />
      {error && <AppText>{errorMessage(error)}</AppText>}
    </>
  );
}

/** No command is answered until the test says otherwise. */
async function showCommands(device?: FakeDevice) {
  const app = new TestApp({ device });
  for (const [, route] of COMMANDS) app.api.timeOut(route);
  await app.show(
    <>
      {COMMANDS.map(command => (
        <Command key={command[0]} command={command} />
      ))}
    </>,
  );
  return app;
}

const getKeys = (app: TestApp, route: Route = holidayRoutes.add) =>
  app.api.callsTo(route).map(({ idempotencyKey }) => idempotencyKey);

/** For each request, the index of the first request with the same key. */
const getKeyPattern = (app: TestApp, route?: Route) =>
  getKeys(app, route).map((key, _index, keys) => key && keys.indexOf(key));

it('says that the outcome of an unanswered command is unknown', async () => {
  await showCommands();
  await tap('Add');
  expect(screen.getByText(/may or may not be saved/)).toBeOnTheScreen();
});

it.each([
  [systemRefusals.server_error(), /may or may not be saved/],
  [systemRefusals.unavailable(), /nothing was saved/],
])('promises no more than the server does (%#)', async (refusal, message) => {
  const app = await showCommands();
  app.api.refuse(holidayRoutes.add, refusal);
  await tap('Add');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('reuses a key until the command succeeds', async () => {
  const app = await showCommands();
  await tap('Add');
  app.api.refuse(holidayRoutes.add, systemRefusals.rate_limited(1));
  await tap('Add');
  app.api.answer(holidayRoutes.add, HOLIDAY);
  await tap('Add', 'Add');
  expect(getKeyPattern(app)).toEqual([0, 0, 0, 3]);
});

it('reuses a key after a restart', async () => {
  const app = await showCommands();
  await tap('Add');
  screen.unmount();
  const restarted = await showCommands(app.device);
  await tap('Add');
  expect(getKeys(restarted)).toEqual([
    expect.stringMatching(`^${getKeys(app)[0]}$`),
  ]);
});

it('sends nothing until the key is stored', async () => {
  const app = await showCommands();
  let finishWrite = () => {};
  const write = new Promise<void>(resolve => (finishWrite = resolve));
  jest.spyOn(app.device.storage, 'setItem').mockReturnValue(write);
  await tap('Add');
  expect(getKeys(app)).toHaveLength(0);
  await settle(finishWrite);
  expect(getKeys(app)).toHaveLength(1);
});

it('reports an earlier POST with other values, and sends the new one only on another tap', async () => {
  const app = await showCommands();
  app.api.refuse(holidayRoutes.add, commonRefusals.idempotency_key_reused());
  await tap('Add');
  expect(screen.getByText(/sent earlier was saved/)).toBeOnTheScreen();
  await tap('Add');
  expect(getKeyPattern(app)).toEqual([0, 1]);
});

it('replaces an earlier PUT with other values at once', async () => {
  const app = await showCommands();
  await tap('Set');
  app.api.respond(rateRoutes.set, () => {
    app.api.timeOut(rateRoutes.set);
    throw commonRefusals.idempotency_key_reused();
  });
  await tap('Set');
  expect(getKeyPattern(app, rateRoutes.set)).toEqual([0, 0, 2]);
});

it('takes a new key after the opposite command', async () => {
  const app = await showCommands();
  await tap('Follow', 'Follow', 'Unfollow', 'Follow');
  expect(getKeyPattern(app, symbolRoutes.follow)).toEqual([0, 0, 2]);
});

it('takes a new key for a much later tap on a plain button', async () => {
  const app = await showCommands();
  await tap('Follow');
  app.nowMs += HOUR_MS;
  await tap('Follow');
  expect(getKeyPattern(app, symbolRoutes.follow)).toEqual([0, 1]);
});
