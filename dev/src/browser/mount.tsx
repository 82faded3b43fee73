import { createServices } from '@kwian/app/src/data/createServices';
import type { Services } from '@kwian/app/src/domain/services';
import type { ComponentType } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { AppName } from '../preview/pages';
import { tapAlert } from './device/alerts';
import { browserDevice } from './device/browserDevice';
import { handset, setConditions } from './handset';
import { SidePanel } from './SidePanel';

const ROOM_FOR_PANEL = '(min-width: 1040px)';

/** The browser's counterpart of a phone entry: real clients, with stand-ins for the device. */
export function mount(
  app: AppName,
  App: ComponentType<{ services: Services }>,
): void {
  const services = createServices({
    apiUrl: location.origin,
    device: browserDevice(app),
  });
  window.handset = {
    read: handset.getState,
    setConditions,
    tapAlert,
    syncClock: () => services.clock.sync(),
  };

  createRoot(document.getElementById('phone') as HTMLElement).render(
    <>
      <App services={services} />
      {matchMedia(ROOM_FOR_PANEL).matches &&
        createPortal(<SidePanel />, document.body)}
    </>,
  );
}
