import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Role } from '@kwian/core/contract/common/route';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import type { Language } from '@kwian/core/language';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';
import { createStore } from 'zustand/vanilla';
import { createLanguageSetting } from '../../src/data/session/languageSetting';
import { TokenSession } from '../../src/data/session/TokenSession';
import type { LiveEvents } from '../../src/domain/realtime';
import type { Services } from '../../src/domain/services';
import { AppRoot, type AppProps } from '../../src/presentation/AppRoot';
import {
  EditionContext,
  editionFor,
  type Edition,
} from '../../src/presentation/hooks/session/useEdition';
import { ScreenFrame } from '../../src/presentation/navigation/ScreenFrame';
import { Emitter } from './Emitter';
import { FakeApi } from './FakeApi';
import { FakeDevice } from './FakeDevice';
import { NOW_MS, page, sampleSession } from './fixtures';
import { sampleProfile } from './sampleProfile';

interface Options {
  role?: Role | 'visitor';
  language?: Language;
  /** The phone of an earlier run, for a restart. */
  device?: FakeDevice;
}

const Stack = createNativeStackNavigator<{ Subject: undefined }>();

/** App startup is the longest chain of renders and responses; each step takes at most one iteration. */
const SETTLE_ITERATION_COUNT = 20;

/** React time-slices deferred renders, so a slow CPU needs more event-loop iterations for them. */
const waitForPendingRenders = () =>
  new Promise(resolve =>
    unstable_scheduleCallback(unstable_IdlePriority, resolve),
  );

/** Runs `change`, then waits for the resulting responses and renders. */
export async function settle(change?: () => unknown): Promise<void> {
  let changeResult: unknown;
  act(() => void (changeResult = change?.()));
  await changeResult;
  for (let iteration = 0; iteration < SETTLE_ITERATION_COUNT; iteration++) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    await waitForPendingRenders();
  }
}

/** The app on stand-ins: by default a verified buyer, in English, with the market's clock standing still. */
export class TestApp {
  readonly api = new FakeApi();
  readonly realtime = new Emitter();
  readonly device: FakeDevice;
  readonly services: Services;
  /** Where the screen under `show` has asked to go: `{ name, params }`, or "back". */
  readonly visits: unknown[] = [];
  /** The server's time. Countdowns follow a change at their next tick. */
  nowMs = NOW_MS;
  private readonly online = createStore<boolean>(() => true);
  private readonly edition: Edition;

  constructor({ role = 'buyer', language = 'en', device }: Options = {}) {
    this.device = device ?? new FakeDevice();
    this.device.system.language.mockReturnValue(language);
    if (!device && role !== 'visitor') {
      this.device.secret = JSON.stringify(sampleSession(role));
    }
    this.edition = role === 'visitor' ? 'buyer' : editionFor(role);
    this.services = this.createServices();

    this.api.answer(profileRoutes.get, sampleProfile({ language }));
    this.api.answer(auctionRoutes.list, page([]));
    this.api.answer(notificationRoutes.list, page([]));
    this.api.answer(notificationRoutes.unreadCount, { count: 0 });
  }

  /** Starts a whole app, with its navigators. */
  async launch(App: ComponentType<AppProps>): Promise<void> {
    render(<App services={this.services} />);
    await settle();
  }

  /** Shows one screen or component by itself. */
  show(subject: ReactElement): Promise<void> {
    return this.launch(({ services }) => (
      <EditionContext value={this.edition}>
        <AppRoot services={services}>
          <NavigationContainer
            onUnhandledAction={({ payload }) =>
              void this.visits.push(payload ?? 'back')
            }
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject">
                {() => <ScreenFrame>{subject}</ScreenFrame>}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </AppRoot>
      </EditionContext>
    ));
  }

  emit<Name extends keyof LiveEvents>(
    name: Name,
    payload: LiveEvents[Name],
  ): Promise<void> {
    return settle(() => this.realtime.emit(name, payload));
  }

  setOnline(online: boolean): Promise<void> {
    return settle(() => {
      this.online.setState(online);
      this.realtime.setConnection(online ? 'live' : 'reconnecting');
    });
  }

  private createServices(): Services {
    const { api, realtime, device, online } = this;
    const session = new TokenSession(device, () => Promise.resolve() as never);
    const language = createLanguageSetting(device);
    return {
      api,
      realtime,
      device,
      online,
      session,
      language,
      clock: { now: () => this.nowMs, sync: () => Promise.resolve() },
      start() {
        void language.restore().then(() => session.restore());
        return () => undefined;
      },
    };
  }
}
