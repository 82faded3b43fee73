import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { QueryView } from '../data/QueryView';
import { Screen } from '../layout/Screen';
import { Skeleton } from '../states/Skeleton';

interface WizardLoaderProps<Subject> {
  title: string;
  query: UseQueryResult<Subject>;
  children: (subject: Subject) => ReactElement;
}

/**
 * Opens a wizard on a fresh copy of what it changes, since a cached one could undo
 * a colleague's work. Later answers do not disturb it.
 */
export function WizardLoader<Subject>({
  title,
  query,
  children,
}: WizardLoaderProps<Subject>): ReactElement {
  const [subject, setSubject] = useState<Subject>();
  if (subject !== undefined) return children(subject);
  if (query.data !== undefined && !query.isFetching) setSubject(query.data);
  return (
    <Screen title={title} scroll={false}>
      <QueryView query={query}>{() => <Skeleton />}</QueryView>
    </Screen>
  );
}
