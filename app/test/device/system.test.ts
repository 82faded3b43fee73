import { expect, it, jest } from '@jest/globals';
import { Settings } from 'react-native';
import { system } from '../../src/data/device/system';
import { runOn } from './platform';

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: { get: jest.fn() },
}));

const mockIntlLocale = (locale: string) =>
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale });

it.each([
  [['th-TH', 'en-TH'], 'th'],
  [['en-TH', 'th-TH'], 'en'],
  [['zh-Hans-TH', 'th'], 'th'],
  [['ja-JP'], 'en'],
])('starts an iPhone that prefers %j in "%s"', (languages, expected) => {
  runOn('ios');
  mockIntlLocale('und');
  jest
    .mocked(Settings.get)
    .mockImplementation(key => ({ AppleLanguages: languages })[key]);
  expect(system.language()).toBe(expected);
});

it.each([
  ['th-TH-u-nu-thai', 'th'],
  ['lo-LA', 'en'],
])('starts an Android phone with the locale %s in "%s"', (locale, expected) => {
  runOn('android');
  mockIntlLocale(locale);
  expect(system.language()).toBe(expected);
});
