import type { Definition } from '@kwian/core/contract/symbols/definition';
import { definitionInput } from '@kwian/core/contract/symbols/definitionInput';
import {
  symbolRoutes,
  type ListedSymbol,
} from '@kwian/core/contract/symbols/symbols';
import {
  canChangeGoods,
  findGoodsChange,
} from '@kwian/core/rules/symbols/revision';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/display/Callout';
import { DefinitionCard } from '../../components/symbol/DefinitionCard';
import { WizardLoader } from '../../components/wizard/WizardLoader';
import { WizardStep, type StepFrame } from '../../components/wizard/WizardStep';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useOnline } from '../../hooks/connection/useOnline';
import { useUser } from '../../hooks/session/useUser';
import { errorMessage } from '../../i18n/errorMessage';
import { revisionOf } from './definition/definitionDraft';
import { DefinitionWizard } from './definition/DefinitionWizard';

const meaningOf = (answers: unknown): string =>
  JSON.stringify(definitionInput.safeParse(answers).data);

interface RevisionReviewProps {
  frame: StepFrame;
  symbol: ListedSymbol;
  definition: Definition;
}

function RevisionReview({
  frame,
  symbol,
  definition,
}: RevisionReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { id, code, version, usage } = symbol;
  const renamesOfferedGoods =
    usage !== 'unused' && findGoodsChange(symbol, definition) !== undefined;
  const revise = useApiMutation(symbolRoutes.revise);
  const save = (): void =>
    revise.mutate(
      { params: { id }, body: { ...definition, version } },
      { onSuccess: () => navigation.dispatch(StackActions.pop()) },
    );
  return (
    <WizardStep
      frame={frame}
      footer={
        <>
          {revise.error && (
            <Callout tone="danger" message={errorMessage(revise.error)} />
          )}
          <Button
            label={t('symbols.define.review.saveVersion', {
              version: version + 1,
            })}
            disabled={!online || !frame.unsaved}
            loading={revise.isPending}
            onPress={save}
          />
        </>
      }
    >
      {renamesOfferedGoods && (
        <Callout
          tone="warning"
          message={t('symbols.define.review.goodsChanged')}
        />
      )}
      <Callout
        message={t(
          frame.unsaved
            ? 'symbols.define.review.revisionEffect'
            : 'symbols.define.review.unchanged',
        )}
      />
      <DefinitionCard definition={{ ...definition, code }} />
    </WizardStep>
  );
}

function Revision({ symbol }: { symbol: ListedSymbol }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const [draft, setDraft] = useState(() => revisionOf(symbol));
  return (
    <DefinitionWizard
      frame={{
        title: t('symbols.define.reviseTitle'),
        subtitle: symbol.code,
        unsaved: meaningOf(draft.answers) !== meaningOf(symbol),
      }}
      draft={draft}
      isRevision
      areGoodsLocked={!canChangeGoods(role, symbol.usage)}
      onChange={setDraft}
    >
      {(definition, frame) => (
        <RevisionReview frame={frame} symbol={symbol} definition={definition} />
      )}
    </DefinitionWizard>
  );
}

export function ReviseSymbolScreen({
  route,
}: StaticScreenProps<{ symbolId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(symbolRoutes.get, {
    params: { id: route.params.symbolId },
  });
  return (
    <WizardLoader title={t('symbols.define.reviseTitle')} query={query}>
      {symbol => <Revision symbol={symbol} />}
    </WizardLoader>
  );
}
