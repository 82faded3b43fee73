import type { ListedSymbol } from '@kwian/core/contract/symbols/symbols';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../display/AppText';

export function SymbolOwner({
  owner,
}: Pick<ListedSymbol, 'owner'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="muted">
      {owner
        ? t('symbols.owner.cooperative', { name: owner.name })
        : t('symbols.owner.market')}
    </AppText>
  );
}
