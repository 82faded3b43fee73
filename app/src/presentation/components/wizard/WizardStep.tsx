import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Screen } from '../layout/Screen';
import { StepBack, type StepBackProps } from './StepBack';

/** What a wizard puts around each of its steps. */
export interface StepFrame extends StepBackProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shown above the question, such as a DraftNotice. */
  notice?: ReactNode;
  /** Counted from 1. */
  position: number;
  count: number;
}

export interface WizardStepProps {
  frame: StepFrame;
  question?: string;
  hint?: string;
  /** Off for a step that is a list. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function Progress({ position, count }: StepFrame): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('offer.progress', { position, total: count })}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={position}
      style={styles.progress}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < position && styles.reached]}
        />
      ))}
    </View>
  );
}

/** One question, over a sticky footer with the wizard's progress. */
export function WizardStep({
  frame,
  question,
  hint,
  scroll = true,
  footer,
  children,
}: WizardStepProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen
      title={frame.title}
      subtitle={frame.subtitle}
      actions={frame.actions}
      onBack={frame.onBack}
      scroll={scroll}
      footer={
        <>
          <Progress {...frame} />
          {footer}
        </>
      }
    >
      {frame.notice ? (
        <View style={!scroll && styles.gutter}>{frame.notice}</View>
      ) : null}
      {question ? (
        <View style={!scroll && styles.gutter}>
          <AppText variant="header" role="heading" aria-live="polite">
            {question}
          </AppText>
          {hint ? <AppText color="muted">{hint}</AppText> : null}
        </View>
      ) : null}
      {children}
      <StepBack onBack={frame.onBack} unsaved={frame.unsaved} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  gutter: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  progress: { flexDirection: 'row', gap: space.xs, paddingBottom: space.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
}));
