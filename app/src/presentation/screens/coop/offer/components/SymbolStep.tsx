import type { Commodity } from '@kwian/core/contract/common/fields';
import {
  MAX_SYMBOL_SEARCH_LENGTH,
  symbolRoutes,
  type ListedSymbol,
} from '@kwian/core/contract/symbols/symbols';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { PagedList } from '../../../../components/data/PagedList';
import { Badge } from '../../../../components/display/Badge';
import { COMMODITY_ICONS } from '../../../../components/display/CommodityIcon';
import { SearchField } from '../../../../components/inputs/SearchField';
import { EmptyState } from '../../../../components/states/EmptyState';
import { SymbolRow } from '../../../../components/symbol/SymbolRow';
import { WizardStep } from '../../../../components/wizard/WizardStep';
import { useApiList } from '../../../../hooks/api/useApiList';
import { useDebounced } from '../../../../hooks/app/useDebounced';
import { makeStyles } from '../../../../theme/theme';
import { blankDefinition } from '../../../symbols/definition/definitionDraft';
import { chooseSymbol, moveForward } from '../moves';
import type { StepProps } from './stepProps';
import { SymbolSheet } from './SymbolSheet';

export function SymbolStep({
  frame,
  draft,
  commodity,
  onChange,
}: StepProps & { commodity: Commodity }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = useApiList(symbolRoutes.list, { query: { commodity, search } });
  const [reading, setReading] = useState<ListedSymbol>();

  function read(symbol: ListedSymbol): void {
    Keyboard.dismiss();
    setReading(symbol);
  }

  return (
    <WizardStep
      frame={frame}
      question={t('offer.symbol.question')}
      scroll={false}
      footer={
        <>
          <Button
            variant={draft.symbol ? 'link' : 'secondary'}
            small
            icon={Plus}
            label={t('offer.symbol.define')}
            onPress={() =>
              onChange({
                isDefining: true,
                definition: draft.definition ?? blankDefinition(commodity),
              })
            }
          />
          {draft.symbol && (
            <Button
              label={t('offer.symbol.keep', { code: draft.symbol.code })}
              onPress={() => onChange(moveForward(draft))}
            />
          )}
        </>
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('symbols.search')}
          maxLength={MAX_SYMBOL_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <PagedList
        list={list}
        layout="rows"
        keyOf={symbol => symbol.id}
        renderItem={symbol => (
          <SymbolRow
            nameFirst
            symbol={symbol}
            onPress={() => read(symbol)}
            trailing={
              symbol.id === draft.symbol?.id && (
                <Badge
                  tone="info"
                  icon={Check}
                  label={t('offer.symbol.chosen')}
                />
              )
            }
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon={SearchX}
              title={t('symbols.noMatch.title')}
              message={t('offer.symbol.none')}
            />
          ) : (
            <EmptyState
              icon={COMMODITY_ICONS[commodity]}
              title={t('symbols.noneDefined.title')}
              message={t('offer.symbol.noneYet')}
            />
          )
        }
      />
      {reading && (
        <SymbolSheet
          symbol={reading}
          onChoose={() => onChange(chooseSymbol(draft, reading))}
          onClose={() => setReading(undefined)}
        />
      )}
    </WizardStep>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
}));
