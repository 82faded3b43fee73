import type { Definition } from '@kwian/core/contract/symbols/definition';
import {
  MAX_CODE_LENGTH,
  symbolCode,
} from '@kwian/core/contract/symbols/definitionInput';
import {
  symbolRoutes,
  type ListedSymbol,
  type SymbolAdvice,
} from '@kwian/core/contract/symbols/symbols';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { FormTextField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { DefinitionCard } from '../../../components/symbol/DefinitionCard';
import { StepLoader } from '../../../components/wizard/StepLoader';
import {
  WizardStep,
  type StepFrame,
} from '../../../components/wizard/WizardStep';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useLanguage } from '../../../i18n/i18n';

const codeSchema = z.object({ code: symbolCode });

interface NewSymbolReviewProps {
  frame: StepFrame;
  definition: Definition;
  /** The new symbol, or the existing one that the seller took instead. */
  onSymbol: (symbol: ListedSymbol) => void;
}

function MatchStep({
  frame,
  match,
  onSymbol,
}: NewSymbolReviewProps & { match: ListedSymbol }): ReactElement {
  const { t } = useTranslation();
  return (
    <WizardStep
      frame={frame}
      question={t('symbols.define.review.match')}
      hint={t('symbols.define.review.matchHint')}
      footer={
        <Button
          label={t('symbols.define.review.use', { code: match.code })}
          onPress={() => onSymbol(match)}
        />
      }
    >
      <DefinitionCard definition={match} />
    </WizardStep>
  );
}

function CreateStep({
  frame,
  definition,
  advice,
  onSymbol,
}: NewSymbolReviewProps & { advice: SymbolAdvice }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const create = useApiMutation(symbolRoutes.create);
  const { control, submit } = useSchemaForm(codeSchema, {
    code: advice.suggestedCode,
  });
  const typedCode = useWatch({ control, name: 'code' });
  return (
    <WizardStep
      frame={frame}
      question={t('symbols.define.review.question')}
      hint={t('symbols.define.review.hint')}
      footer={
        <SubmitButton
          control={control}
          label={t('symbols.define.review.create')}
          disabled={!online}
          onPress={submit(async ({ code }) =>
            onSymbol(
              await create.mutateAsync({ body: { ...definition, code } }),
            ),
          )}
        />
      }
    >
      {advice.similar.map(symbol => (
        <Callout
          key={symbol.id}
          message={t('symbols.define.review.similar', {
            code: symbol.code,
            name: symbol.name[language],
          })}
          action={{
            label: t('symbols.define.review.use', { code: symbol.code }),
            onPress: () => onSymbol(symbol),
          }}
        />
      ))}
      <FormTextField
        control={control}
        name="code"
        label={t('symbols.define.review.code')}
        hint={t('symbols.define.review.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
      />
      <DefinitionCard
        definition={{
          ...definition,
          code: symbolCode.safeParse(typedCode).data ?? typedCode,
        }}
      />
    </WizardStep>
  );
}

/** Points to the symbol that already defines these goods, or else creates one. */
export function NewSymbolReview(props: NewSymbolReviewProps): ReactElement {
  const query = useApiQuery(symbolRoutes.advise, { body: props.definition });
  return (
    <StepLoader frame={props.frame} query={query}>
      {advice =>
        advice.match ? (
          <MatchStep {...props} match={advice.match} />
        ) : (
          <CreateStep {...props} advice={advice} />
        )
      }
    </StepLoader>
  );
}
