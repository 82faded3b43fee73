import type { Language } from '@kwian/core/language';
import type { Api } from './api';
import type { Device, Unsubscribe } from './device';
import type { Observable } from './observable';
import type { Realtime } from './realtime';
import type { ServerClock } from './serverClock';
import type { Session } from './session';

/** The language of the screens and of the server's messages. */
export interface LanguageSetting extends Observable<Language> {
  choose(language: Language): void;
}

/** Everything that the screens need from outside, handed in at the app's root. */
export interface Services {
  api: Api;
  session: Session;
  realtime: Realtime;
  clock: ServerClock;
  device: Device;
  language: LanguageSetting;
  /** True while the phone has a network and the server answers. */
  online: Observable<boolean>;
  /** Restores the session and keeps the connection up, until stopped. */
  start(): Unsubscribe;
}
