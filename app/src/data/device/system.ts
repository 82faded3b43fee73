import { toTelUrl } from '@kwian/core/format/identity';
import { LANGUAGES, type Language } from '@kwian/core/language';
import { Linking, Platform, Settings } from 'react-native';
import type { System } from '../../domain/device';

/** In order of preference. On iOS, Hermes may report "und" for a locale such as th_TH@calendar=gregorian. */
const getPreferredLocales = (): string[] =>
  Platform.OS === 'ios'
    ? (Settings.get('AppleLanguages') as string[])
    : [new Intl.DateTimeFormat().resolvedOptions().locale];

const toLanguage = (locale: string): Language | undefined =>
  LANGUAGES.find(language => language === locale.split('-')[0]);

export const system: System = {
  language: () => getPreferredLocales().map(toLanguage).find(Boolean) ?? 'en',
  openSettings: () => Linking.openSettings(),
  async dial(phone) {
    await Linking.openURL(toTelUrl(phone));
  },
};
