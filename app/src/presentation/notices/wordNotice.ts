import type { Role } from '@kwian/core/contract/common/route';
import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import type { Notice } from '@kwian/core/contract/services/notifications';
import { formatLotName, formatShortLotName } from '@kwian/core/format/lotName';
import { getDefaultPriceUnit } from '@kwian/core/format/prices';
import type { Language } from '@kwian/core/language';
import { i18n } from '../i18n/i18n';
import { formatFor, type Format } from '../i18n/useFormat';
import { lotFormatFor } from '../i18n/useLotFormat';
import type { Phrase, PhraseValues } from './noticeKind';
import { NOTICE_KINDS } from './noticeKinds';

interface Wording {
  title: string;
  body: string;
}

export function wordPhrase(
  phrase: Phrase,
  values: PhraseValues,
  language: Language,
): Wording {
  // The typed `t` would ask for the values of every phrase at once.
  const t = i18n.getFixedT(language) as (
    key: string,
    values: PhraseValues,
  ) => string;
  return {
    title: t(`notices.${phrase}.title`, values),
    body: t(`notices.${phrase}.body`, values),
  };
}

/** Facts name their unit: `keptT` is in tonnes and `priceTHB` in baht per tonne. */
function formatAmounts(facts: LotFacts, format: Format): PhraseValues {
  const lot = lotFormatFor(facts, format, getDefaultPriceUnit(facts));
  const amounts: PhraseValues = {};
  for (const [name, value] of Object.entries<unknown>(facts)) {
    if (typeof value !== 'number') continue;
    if (name.endsWith('THB')) amounts[name] = lot.priceInFull(value);
    if (name.endsWith('T')) amounts[name] = lot.tonnes(value);
  }
  return amounts;
}

const isLotFacts = (facts: object): facts is LotFacts => 'lotNumber' in facts;

/** The body of a notice about a lot starts with a line that names the lot. */
export function wordNotice(
  { type, facts }: Notice,
  reader: Role,
  language: Language,
): Wording {
  const kind = NOTICE_KINDS[type];
  const format = formatFor(language);
  const lot = isLotFacts(facts) ? facts : undefined;
  const { title, body } = wordPhrase(
    kind.getPhrase?.(facts, reader) ?? type,
    {
      ...facts,
      ...(lot && formatAmounts(lot, format)),
      ...kind.getValues?.(facts, format),
    },
    language,
  );
  const formatName = reader === 'seller' ? formatShortLotName : formatLotName;
  return {
    title,
    body: lot ? `${formatName(lot, language)}\n${body}` : body,
  };
}
