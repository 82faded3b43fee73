import { totalTHB } from '@kwian/core/rules/common/money';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../../components/auction/Figure';
import { Button } from '../../../../components/controls/Button';
import { Card } from '../../../../components/layout/Card';
import { Divider } from '../../../../components/layout/Divider';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { repeats } from '../answers';
import { useTimingWords } from '../hooks/useTimingWords';
import type { OfferStep } from '../offerDraft';
import type { Offer, OfferPart } from '../readOffer';

interface Line {
  part: OfferPart;
  value: string;
  hint?: string;
}

function useLines({ symbol, terms, timing }: Offer): Line[] {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const timingWords = useTimingWords(timing);
  const isSchedule = repeats(timing.when);
  const tonnes = units.tonnes(terms.volumeT);
  return [
    { part: 'symbol', value: format.localized(symbol.name) },
    {
      part: 'lot',
      value: isSchedule ? t('offer.review.eachRun', { tonnes }) : tonnes,
      hint: `${t('offer.lot.smallestBid')} ${units.tonnes(terms.minBidT)}`,
    },
    {
      part: 'price',
      value: format.join(
        units.price(terms.minPriceTHB),
        units.perKg(terms.minPriceTHB),
      ),
      hint: [
        `${t('offer.price.tick')} ${format.baht(terms.tickTHB)}`,
        `${t('offer.price.proceeds')} ${format.baht(totalTHB(terms.volumeT, terms.minPriceTHB))}`,
      ].join('\n'),
    },
    {
      part: 'timing',
      value: timingWords,
      hint:
        isSchedule && timing.skipsHolidays
          ? t('offer.timing.skipsHolidays')
          : undefined,
    },
  ];
}

interface OfferSummaryProps {
  offer: Offer;
  /** The steps that this wizard has. */
  steps: OfferStep[];
  onEdit: (part: OfferPart) => void;
}

export function OfferSummary({
  offer,
  steps,
  onEdit,
}: OfferSummaryProps): ReactElement {
  const { t } = useTranslation();
  const lines = useLines(offer).filter(({ part }) => steps.includes(part));
  return (
    <Card variant="filled">
      {lines.map(({ part, ...figure }, index) => (
        <Fragment key={part}>
          {index > 0 && <Divider />}
          <Row>
            <Stack fill>
              <Figure label={t(`offer.review.part.${part}`)} {...figure} />
            </Stack>
            <Button
              variant="link"
              label={t('common.edit')}
              aria-label={t('offer.review.edit', {
                part: t(`offer.review.part.${part}`),
              })}
              onPress={() => onEdit(part)}
            />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
