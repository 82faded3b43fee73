import type {
  Measurement,
  QualityLimit,
} from '@kwian/core/contract/symbols/definition';
import { formatBounds, formatFigure } from '@kwian/core/format/definition';
import {
  knownParameter,
  parameterName,
} from '@kwian/core/rules/symbols/parameters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';

interface LimitsTableProps {
  limits: QualityLimit[];
  measurements?: Measurement[];
}

function LimitRow({
  limit,
  measurements,
}: { limit: QualityLimit } & Pick<
  LimitsTableProps,
  'measurements'
>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const meaning = knownParameter(limit.parameter)?.meaning[language];
  const measured = measurements?.find(
    ({ parameter }) => parameter === limit.parameter,
  );
  return (
    <View role="row" style={styles.row}>
      <AppText role="rowheader" variant="strong" style={styles.term}>
        {parameterName(limit.parameter)[language]}
      </AppText>
      <AppText role="cell" variant="strong" color="label">
        {formatBounds(limit, language)}
      </AppText>
      {meaning && (
        <AppText
          role="cell"
          variant="caption"
          color="muted"
          style={styles.line}
        >
          {meaning}
        </AppText>
      )}
      {measurements && (measured || limit.perLot) && (
        <View role="cell" style={[styles.line, styles.measured]}>
          {measured ? (
            <Badge
              tone="info"
              label={t('symbols.definition.thisLot', {
                value: formatFigure(measured.value, limit.unit, language),
              })}
            />
          ) : (
            <Badge tone="warning" label={t('symbols.definition.notStated')} />
          )}
        </View>
      )}
    </View>
  );
}

/** Each limit with a plain line on its term and, for a lot, what that lot measured. */
export function LimitsTable({
  limits,
  measurements,
}: LimitsTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="table" aria-label={t('symbols.definition.limits')}>
      {limits.map(limit => (
        <LimitRow
          key={limit.parameter}
          limit={limit}
          measurements={measurements}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  term: { flexGrow: 1, flexShrink: 1 },
  line: { width: '100%' },
  measured: { paddingTop: space.xs },
}));
