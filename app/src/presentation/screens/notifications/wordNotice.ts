import type { GoodsFacts, Notice } from '@kwian/core/contract/notifications';
import type { Role } from '@kwian/core/contract/route';
import type { Language } from '@kwian/core/language';
import { lotFormatFor } from '../../i18n/useLotFormat';
import { i18n } from '../../i18n/i18n';
import type { notices } from '../../i18n/texts/notices';
import { formatFor, type Format } from '../../i18n/useFormat';

type Phrase = keyof typeof notices;
type Values = Record<string, string | number>;

interface Wording {
  title: string;
  body: string;
}

export function wordPhrase(
  phrase: Phrase,
  values: Values,
  language: Language,
): Wording {
  // The typed `t` would ask for the values of every phrase at once.
  const t = i18n.getFixedT(language) as (key: string, values: Values) => string;
  return {
    title: t(`notices.${phrase}.title`, values),
    body: t(`notices.${phrase}.body`, values),
  };
}

function phraseOf({ type, facts }: Notice, reader: Role): Phrase {
  switch (type) {
    case 'outbid':
      return facts.keptT > 0 ? 'partlyOutbid' : type;
    case 'auction_result':
      return facts.soldT > 0 ? type : 'unsold';
    case 'late':
      return reader === 'seller' ? 'lateForSeller' : type;
    case 'dispute_resolved':
      return facts.outcome === 'buyer' ? 'decidedForBuyer' : 'decidedForSeller';
    default:
      return type;
  }
}

/** Facts name their unit: `keptT` is in tonnes and `priceTHB` in baht per tonne. */
function amountsOf(facts: GoodsFacts, format: Format): Values {
  const lot = lotFormatFor(facts, format);
  const amounts: Values = {};
  for (const [name, value] of Object.entries<unknown>(facts)) {
    if (typeof value !== 'number') continue;
    amounts[name] = name.endsWith('THB')
      ? lot.priceInFull(value)
      : lot.tonnes(value);
  }
  return amounts;
}

function figuresOf({ type, facts }: Notice, format: Format): Values {
  switch (type) {
    case 'delivery_due':
      return { deadline: format.time(facts.deliverBy, 'dayTime') };
    case 'licence_expiring':
      return { date: format.time(facts.expiresOn, 'date') };
    case 'starting':
    case 'outbid':
    case 'winning_again':
    case 'auction_result':
    case 'won':
      return amountsOf(facts, format);
    default:
      return {};
  }
}

export const wordNotice = (
  notice: Notice,
  reader: Role,
  language: Language,
): Wording =>
  wordPhrase(
    phraseOf(notice, reader),
    { ...notice.facts, ...figuresOf(notice, formatFor(language)) },
    language,
  );
