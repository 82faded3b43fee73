import { handset } from '../handset';

export function openSettings(): Promise<void> {
  handset.setState(state => ({ settingsOpened: state.settingsOpened + 1 }));
  return Promise.resolve();
}
