import type { Definition } from '@kwian/core/contract/symbols/definition';
import { definitionInput } from '@kwian/core/contract/symbols/definitionInput';
import type { ReactElement } from 'react';
import type { StepFrame } from '../../../components/wizard/WizardStep';
import {
  DEFINITION_STEPS,
  type DefinitionAnswers,
  type DefinitionDraft,
} from './definitionDraft';
import { GoodsStep } from './GoodsStep';
import { QualityStep } from './QualityStep';
import { TermsStep } from './TermsStep';

const QUESTIONS = { goods: GoodsStep, quality: QualityStep, terms: TermsStep };

interface DefinitionWizardProps {
  /** Its `onBack` is for going back from the first step. */
  frame: Omit<StepFrame, 'position' | 'count'>;
  draft: DefinitionDraft;
  isRevision?: boolean;
  areGoodsLocked?: boolean;
  onChange: (draft: DefinitionDraft) => void;
  /** Draws the last step, which saves the finished definition. */
  children: (definition: Definition, frame: StepFrame) => ReactElement;
}

/** The guided form behind both a new symbol and a revision. */
export function DefinitionWizard({
  frame: outer,
  draft: { step: savedStep, answers },
  isRevision = false,
  areGoodsLocked = false,
  onChange,
  children: review,
}: DefinitionWizardProps): ReactElement {
  // A draft can outlive the rules that it was written under.
  const step =
    savedStep === 'review' && !definitionInput.safeParse(answers).success
      ? 'goods'
      : savedStep;
  const index = DEFINITION_STEPS.indexOf(step);
  const move = (steps: number, changes?: Partial<DefinitionAnswers>): void =>
    onChange({
      step: DEFINITION_STEPS[index + steps] ?? step,
      answers: { ...answers, ...changes },
    });
  const frame: StepFrame = {
    ...outer,
    position: index + 1,
    count: DEFINITION_STEPS.length,
    onBack: index === 0 ? outer.onBack : () => move(-1),
  };

  if (step === 'review') return review(definitionInput.parse(answers), frame);
  const Question = QUESTIONS[step];
  return (
    <Question
      frame={frame}
      answers={answers}
      isRevision={isRevision}
      areGoodsLocked={areGoodsLocked}
      onChange={changes => move(0, changes)}
      onNext={changes => move(1, changes)}
    />
  );
}
