import { MINUTE_MS } from '@kwian/core/limits';
import { parameterName } from '@kwian/core/rules/symbols/parameters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConflictSheet,
  type MergedField,
} from '../../../../components/form/ConflictSheet';
import { formatPaymentDue } from '../../../../components/saleTerms/describeSaleTerms';
import { useFormat } from '../../../../i18n/useFormat';
import {
  ALL_FIELDS,
  haveSameSymbol,
  OPENING_FIELDS,
  type Answers,
} from '../editMerge';
import type { EditClash } from '../hooks/useOfferEdit';
import { formatOpening } from '../hooks/useTimingWords';

export function OfferConflictSheet(props: EditClash): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTonnes = (
    answers: Answers,
    name: 'volumeT' | 'minBidT',
  ): string =>
    answers[name]
      ? format.tonnes(Number(answers[name]), answers.symbol?.weightBasis)
      : '';

  const wholeOffer: MergedField<Answers> = {
    names: ALL_FIELDS,
    label: t('offer.review.part.symbol'),
    describe: answers =>
      format.join(
        answers.symbol?.name[format.language],
        formatTonnes(answers, 'volumeT'),
      ),
  };
  const fields: MergedField<Answers>[] = [
    {
      names: ['volumeT'],
      label: t('offer.lot.volume'),
      describe: answers => formatTonnes(answers, 'volumeT'),
    },
    {
      names: ['minBidT'],
      label: t('offer.lot.smallestBid'),
      describe: answers => formatTonnes(answers, 'minBidT'),
    },
    {
      names: ['photoUrls'],
      label: t('offer.lot.photos'),
      describe: ({ photoUrls }) =>
        t('offer.lot.photoCount', { count: photoUrls.length }),
    },
    {
      names: ['measured'],
      label: t('offer.lot.quality'),
      describe: ({ measured }) =>
        format.join(
          ...measured.map(
            ({ parameter, value }) =>
              `${format.localized(parameterName(parameter))} ${value}`,
          ),
        ),
    },
    { names: ['cropYear'], label: t('offer.lot.cropYear') },
    { names: ['note'], label: t('offer.lot.note') },
    {
      names: ['minPriceTHB', 'confirmedTHB'],
      label: t('offer.price.minimum'),
      describe: ({ minPriceTHB }) => format.baht(Number(minPriceTHB)),
    },
    {
      names: ['tickTHB', 'confirmedTickTHB'],
      label: t('offer.price.tick'),
      describe: ({ tickTHB }) => format.baht(Number(tickTHB)),
    },
    {
      names: ['paymentDueDays'],
      label: t('offer.saleTerms.payment.label'),
      describe: ({ paymentDueDays: days }) =>
        typeof days === 'number' ? formatPaymentDue(t, days) : '',
    },
    { names: ['deliveryRadiusKm'], label: t('offer.terms.radius') },
    {
      names: ['moistureDeductionKgPerT'],
      label: t('offer.saleTerms.deduction.label'),
    },
    {
      names: OPENING_FIELDS,
      label: t('offer.timing.opens'),
      describe: ({ when = 'now', day = '', weekday = null, startTime = '' }) =>
        formatOpening(t, format, { when, day, weekday, startTime }),
    },
    {
      names: ['durationMin'],
      label: t('offer.timing.duration'),
      describe: ({ durationMin }) =>
        format.duration(Number(durationMin) * MINUTE_MS),
    },
  ];
  return (
    <ConflictSheet
      {...props}
      fields={haveSameSymbol(props.mine, props.theirs) ? fields : [wholeOffer]}
    />
  );
}
