import { hasErrorStatus } from '@engine-telemetry/core/api/apiErrors';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StatusMessage } from '../ui/StatusMessage';
import { describeError } from './describeError';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'isRefetchError'> & {
    refetch: () => Promise<unknown>;
  };
  loading: ReactNode;
  /** Shown for status 404, and for the 400 of a malformed id, even when earlier data exists. */
  notFound?: ReactNode;
  /** The query fills the page, so its error state holds the main heading. */
  isPage?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and loaded states of a query. A failed refresh keeps the earlier data. */
export function QueryView<Data>({
  query,
  loading,
  notFound,
  isPage,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  const retryButton = (
    <Button variant="primary" isBusy={query.isFetching} onClick={() => void query.refetch()}>
      Try again
    </Button>
  );

  if (notFound && (hasErrorStatus(error, 404) || hasErrorStatus(error, 400))) return notFound;
  if (data !== undefined) {
    return (
      <>
        {query.isRefetchError && (
          <Notice title="This may be out of date" detail={describeError(error)}>
            {retryButton}
          </Notice>
        )}
        {children(data)}
      </>
    );
  }
  if (error === null) return loading;
  return (
    <StatusMessage
      isPage={isPage}
      icon={CloudOff}
      title="Can't load this right now"
      description={describeError(error)}
    >
      {retryButton}
    </StatusMessage>
  );
}
