import { Linking } from 'react-native';
import type { System } from '../../domain/device';

export const system: System = {
  language() {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions();
    return locale.startsWith('th') ? 'th' : 'en';
  },
  openSettings: () => Linking.openSettings(),
  async dial(phone) {
    await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
  },
};
