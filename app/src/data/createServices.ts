import { systemRoutes } from '@kwian/core/contract/services/system';
import type { Device, Unsubscribe } from '../domain/device';
import type { Services } from '../domain/services';
import { createHttpApi } from './api/httpApi';
import { createTransport } from './api/transport';
import { createMarketSocket } from './network/marketSocket';
import { createReachability } from './network/reachability';
import { createServerClock } from './network/serverClock';
import { SocketLink } from './network/SocketLink';
import { createSocketRealtime } from './network/socketRealtime';
import { createLanguageSetting } from './session/languageSetting';
import { TokenSession } from './session/TokenSession';

interface Surroundings {
  apiUrl: string;
  device: Device;
}

export function createServices({ apiUrl, device }: Surroundings): Services {
  const language = createLanguageSetting(device);
  const reachability = createReachability();
  const { online } = reachability;
  const send = createTransport({ apiUrl, language, reachability });
  const session = new TokenSession(device, send);
  const api = createHttpApi({ send, session, photos: device.photos });
  const clock = createServerClock(async () =>
    Date.parse((await api.call(systemRoutes.time, {})).serverTime),
  );
  const socket = createMarketSocket(apiUrl);
  const link = new SocketLink(socket, session);
  const realtime = createSocketRealtime(socket, link.connection);
  link.connection.subscribe(connection =>
    reachability.setSocketLive(connection === 'live'),
  );

  // Asking for the time also shows whether the server answers at all.
  const askTime = (): void => void clock.sync();

  function followSession(): void {
    link.close();
    if (session.state.getState().status === 'signedIn') link.open();
  }

  // Android may close the app and keep its process, so this can run again.
  function start(): Unsubscribe {
    const stops = [
      session.state.subscribe(followSession),
      link.connection.subscribe(askTime),
      online.subscribe(isOnline => isOnline && link.reconnectNow()),
      online.subscribe(isOnline => isOnline && session.sendPendingLogouts()),
      device.network.onChange(hasNetwork => hasNetwork || link.drop()),
      reachability.watch(device.network, askTime),
      (): void => link.close(),
    ];
    askTime();
    if (session.state.getState().status === 'restoring') {
      void language.restore().then(() => session.restore());
    } else followSession();
    return () => stops.forEach(stop => stop());
  }

  return { api, session, realtime, clock, device, language, online, start };
}
