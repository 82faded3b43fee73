import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '../data/QueryView';
import { WizardStep, type StepFrame } from './WizardStep';

interface StepLoaderProps<Data> {
  frame: StepFrame;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Keeps the wizard's frame, and its way back, while a step waits for the server. */
export function StepLoader<Data>({
  frame,
  query,
  children,
}: StepLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <WizardStep frame={frame} scroll={false}>
      <QueryView query={query}>{children}</QueryView>
    </WizardStep>
  );
}
