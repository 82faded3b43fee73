import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import type {
  Definition,
  Measurement,
  SymbolVersion,
} from '@kwian/core/contract/symbols/definition';
import { formatGrade, formatPackaging } from '@kwian/core/format/definition';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import {
  isCollectedOnly,
  type HaulageTerms,
} from '@kwian/core/rules/offers/haulage';
import { GOODS_FORMS } from '@kwian/core/rules/symbols/goodsForms';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../display/AppText';
import { Callout } from '../display/Callout';
import { DetailRow } from '../display/DetailRow';
import { Card } from '../layout/Card';
import { LimitsTable } from './LimitsTable';
import { SymbolHeading } from './SymbolHeading';
import { useWeightBasisName } from './useWeightBasisName';

/** The terms of a lot that narrow its definition's weight and delivery. */
export type NarrowingTerms = Pick<
  SaleTerms,
  'deliveryRadiusKm' | 'moistureDeductionKgPerT'
>;

interface DefinitionCardProps {
  /** A saved version, or a definition that is still being written. */
  definition: SymbolVersion | (Definition & { code: string });
  /** One lot's measured values, shown beside the limits. */
  measurements?: Measurement[];
  terms?: NarrowingTerms;
  /** Off where the screen already names the symbol. */
  named?: boolean;
}

function DeliveryTermsRow(terms: HaulageTerms): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const deliveredKind =
    terms.deliveryRadiusKm === null ? 'delivered' : 'withinRadius';
  const kind = isCollectedOnly(terms) ? 'collected' : deliveredKind;
  return (
    <DetailRow
      label={t('symbols.definition.deliveryTerms')}
      value={t(`symbols.deliveryTerms.${kind}.name`, {
        km: format.number(terms.deliveryRadiusKm ?? 0),
      })}
      hint={t(`symbols.deliveryTerms.${kind}.meaning`)}
    />
  );
}

/** The contract that a trader bids on. */
export function DefinitionCard({
  definition,
  measurements,
  terms,
  named = true,
}: DefinitionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { language } = format;
  const weightBasisName = useWeightBasisName(definition);
  const {
    form,
    limits,
    appearance,
    standard,
    packaging,
    weightBasis,
    deliveryTerms,
  } = definition;
  const deliveryRadiusKm = terms?.deliveryRadiusKm ?? null;
  return (
    <Card>
      {named && <SymbolHeading symbol={definition} />}
      {limits.length > 0 && (
        <LimitsTable limits={limits} measurements={measurements} />
      )}
      {appearance && <Callout icon={Eye} message={appearance[language]} />}
      <DetailRow
        label={t('symbols.definition.form')}
        value={GOODS_FORMS[form].name[language]}
      />
      <DetailRow
        label={t('symbols.definition.grade')}
        value={formatGrade(definition, language)}
      />
      {standard && (
        <DetailRow
          label={t('symbols.definition.standard')}
          value={standard[language]}
        />
      )}
      <DetailRow
        label={t('symbols.definition.packaging')}
        value={formatPackaging(packaging, language)}
      />
      <DetailRow
        label={t('symbols.definition.weightBasis')}
        value={weightBasisName}
        hint={t(
          terms?.moistureDeductionKgPerT
            ? 'symbols.weightBasis.lessMoisture'
            : `symbols.weightBasis.${weightBasis}.meaning`,
        )}
      />
      <DeliveryTermsRow
        deliveryTerms={deliveryTerms}
        deliveryRadiusKm={deliveryRadiusKm}
      />
      <DetailRow
        label={t('symbols.definition.deliveryTime')}
        value={t('symbols.definition.withinDays', { days: DELIVERY_DAYS })}
      />
      {'version' in definition && (
        <AppText variant="caption" color="muted">
          {t('symbols.definition.dated', {
            version: definition.version,
            date: format.time(definition.definedAt, 'date'),
          })}
        </AppText>
      )}
    </Card>
  );
}
