import {
  MAX_SYMBOL_SEARCH_LENGTH,
  symbolRoutes,
  type ListedSymbol,
} from '@kwian/core/contract/symbols/symbols';
import { formatLimit } from '@kwian/core/format/definition';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { PagedList } from '../../../components/data/PagedList';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { Icon } from '../../../components/display/Icon';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { Row, Stack } from '../../../components/layout/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { SymbolHeading } from '../../../components/symbol/SymbolHeading';
import { SymbolOwner } from '../../../components/symbol/SymbolOwner';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useDebounced } from '../../../hooks/app/useDebounced';
import { useFormat } from '../../../i18n/useFormat';
import { SearchBar } from '../SearchBar';

function SymbolActions({
  symbol: { id, code },
}: {
  symbol: ListedSymbol;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retire = useApiMutation(symbolRoutes.retire);
  return (
    <Row justify="flex-end" wrap>
      <Button
        small
        variant="secondary"
        label={t('adminMarket.symbols.revise')}
        aria-label={`${t('adminMarket.symbols.revise')}: ${code}`}
        onPress={() => navigation.navigate('ReviseSymbol', { symbolId: id })}
      />
      <ConfirmButton
        small
        label={t('adminMarket.symbols.retire')}
        subject={code}
        question={t('adminMarket.symbols.retireTitle', { code })}
        message={t('adminMarket.symbols.retireMessage')}
        onConfirm={() => retire.mutateAsync({ params: { id } })}
      />
    </Row>
  );
}

function SymbolCard({ symbol }: { symbol: ListedSymbol }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, code, version, retiredAt } = symbol;
  const limits = symbol.limits.map(limit =>
    formatLimit(limit, format.language),
  );
  return (
    <Card role="group" aria-label={code}>
      <Touchable
        onPress={() => navigation.navigate('SymbolDetail', { symbolId: id })}
      >
        <Stack gap="sm">
          <Row>
            <Stack fill>
              <SymbolHeading symbol={symbol} />
            </Stack>
            <Icon icon={ChevronRight} color="muted" />
          </Row>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {format.join(...limits) || t('symbols.gradedByEye')}
          </AppText>
          <Row>
            <Badge label={t('symbols.definition.version', { version })} />
            <Stack fill>
              <SymbolOwner owner={symbol.owner} />
            </Stack>
          </Row>
        </Stack>
      </Touchable>
      {retiredAt === null ? (
        <SymbolActions symbol={symbol} />
      ) : (
        <Badge
          tone="warning"
          label={t('adminMarket.symbols.retired', {
            date: format.time(retiredAt, 'date'),
          })}
        />
      )}
    </Card>
  );
}

export function AdminSymbolsScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const list = useApiList(symbolRoutes.list, {
    query: { search: useDebounced(typed.trim()), includeRetired: true },
  });
  return (
    <Screen title={t('adminMarket.symbols.title')} scroll={false}>
      <SearchBar
        label={t('symbols.search')}
        maxLength={MAX_SYMBOL_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedList
        list={list}
        keyOf={symbol => symbol.id}
        renderItem={symbol => <SymbolCard symbol={symbol} />}
        empty={<EmptyState icon={SearchX} message={t('adminMarket.noMatch')} />}
      />
    </Screen>
  );
}
