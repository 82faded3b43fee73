import type { ListedSymbol } from '@kwian/core/contract/symbols/symbols';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Sheet } from '../../../../components/overlays/Sheet';
import { DefinitionCard } from '../../../../components/symbol/DefinitionCard';

interface SymbolSheetProps {
  symbol: ListedSymbol;
  onChoose: () => void;
  onClose: () => void;
}

/** A seller reads what a symbol promises before selling under it. */
export function SymbolSheet({
  symbol,
  onChoose,
  onClose,
}: SymbolSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function revise(): void {
    onClose();
    navigation.navigate('ReviseSymbol', { symbolId: symbol.id });
  }

  return (
    <Sheet
      title={t('symbols.definition.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('offer.symbol.use')} onPress={onChoose} />
          {symbol.canRevise && (
            <Button
              variant="link"
              label={t('symbols.define.reviseTitle')}
              onPress={revise}
            />
          )}
        </>
      }
    >
      <DefinitionCard definition={symbol} />
    </Sheet>
  );
}
