import {
  PRICE_HISTORY_LENGTH,
  symbolRoutes,
  type SymbolDetail,
} from '@kwian/core/contract/symbols/symbols';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data/QueryView';
import { Callout } from '../../components/display/Callout';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ClearingPriceList } from '../../components/symbol/ClearingPriceList';
import { DefinitionCard } from '../../components/symbol/DefinitionCard';
import { SymbolOwner } from '../../components/symbol/SymbolOwner';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { FollowButton } from './components/FollowButton';
import { LastPriceCard } from './components/LastPriceCard';
import { PriceChart } from './components/PriceChart';
import { SymbolAuctions } from './components/SymbolAuctions';
import { useFreshPrices } from './hooks/useFreshPrices';

function SymbolBody({ symbol }: { symbol: SymbolDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { retiredAt, clearingPrices } = symbol;
  const saleCount = clearingPrices.length;
  return (
    <ScreenBody>
      {retiredAt && (
        <Callout
          tone="warning"
          message={t('symbols.retired', {
            date: format.time(retiredAt, 'date'),
          })}
        />
      )}
      <LastPriceCard symbol={symbol} />
      <SymbolAuctions symbolId={symbol.id} />
      <Section title={t('symbols.definition.title')}>
        <DefinitionCard definition={symbol} />
        <SymbolOwner owner={symbol.owner} />
      </Section>
      {saleCount > 0 && (
        <Section
          title={t('symbols.prices.history', { limit: PRICE_HISTORY_LENGTH })}
          hint={format.join(
            saleCount < PRICE_HISTORY_LENGTH
              ? t('symbols.prices.soFar', { saleCount })
              : null,
            t('symbols.prices.hint'),
          )}
        >
          <PriceChart prices={clearingPrices} />
          <ClearingPriceList symbol={symbol} />
        </Section>
      )}
    </ScreenBody>
  );
}

export function SymbolDetailScreen({
  route,
}: StaticScreenProps<{ symbolId: string }>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isBuyer = useUser().role === 'buyer';
  const query = useApiQuery(symbolRoutes.get, {
    params: { id: route.params.symbolId },
  });
  useFreshPrices();
  return (
    <Screen
      title={query.data?.code ?? t('symbols.one')}
      subtitle={query.data?.name[language]}
      scroll={false}
      actions={isBuyer && query.data && <FollowButton symbol={query.data} />}
    >
      <QueryView query={query}>
        {symbol => <SymbolBody symbol={symbol} />}
      </QueryView>
    </Screen>
  );
}
