import type { Role } from '@kwian/core/contract/common/route';
import type { Notice } from '@kwian/core/contract/services/notifications';
import type { IconShape } from '../components/display/Icon';
import type { notices } from '../i18n/texts/notices';
import type { Format } from '../i18n/useFormat';
import type { Tone } from '../theme/colors';

export type Phrase = keyof typeof notices;
export type PhraseValues = Record<string, unknown>;

export interface NoticeKind<Facts = Notice['facts']> {
  /** What the notice's `refId` names. */
  about: 'auction' | 'cooperative' | 'order' | 'profile' | 'schedule';
  icon: IconShape;
  tone: Tone;
  /** Defaults to the phrase that is named like the notice's type. */
  getPhrase?(facts: Facts, reader: Role): Phrase;
  /** Placeholder values in addition to the facts themselves. */
  getValues?(facts: Facts, format: Format): PhraseValues;
}

export type NoticeKinds<Notices extends Notice> = {
  [Each in Notices as Each['type']]: NoticeKind<Each['facts']>;
};
