import type {
  Definition,
  Measurement,
  SymbolVersion,
} from '@kwian/core/contract/symbols/definition';
import { formatGrade, formatPackaging } from '@kwian/core/format/definition';
import { DELIVERY_DAYS } from '@kwian/core/limits';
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

interface DefinitionCardProps {
  /** A saved version, or a definition that is still being written. */
  definition: SymbolVersion | (Definition & { code: string });
  /** One lot's measured values, shown beside the limits. */
  measurements?: Measurement[];
  /** Off where the screen already names the symbol. */
  named?: boolean;
}

/** The contract that a trader bids on. */
export function DefinitionCard({
  definition,
  measurements,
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
        hint={t(`symbols.weightBasis.${weightBasis}.meaning`)}
      />
      <DetailRow
        label={t('symbols.definition.deliveryTerms')}
        value={t(`symbols.deliveryTerms.${deliveryTerms}.name`)}
        hint={t(`symbols.deliveryTerms.${deliveryTerms}.meaning`)}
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
