import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusedWith, Unreachable } from '../../../domain/api';
import { EmptyState } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { Skeleton } from '../states/Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** A saved copy stands in for a server that cannot answer, but not for one that says it is gone. */
const isGone = (error: unknown): boolean =>
  isRefusedWith(error, 404) || isRefusedWith(error, 403);

/** A query's data, or else its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error, isPaused } = query;

  if (data !== undefined && !isGone(error)) return <>{children(data)}</>;
  if (isPaused || error instanceof Unreachable) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('shell.notSaved.title')}
        message={t('shell.notSaved.message')}
      />
    );
  }
  if (!error) return skeleton;
  return <ErrorState error={error} onRetry={() => void query.refetch()} />;
}
