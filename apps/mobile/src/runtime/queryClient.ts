import { QueryClient } from '@tanstack/react-query';

import type { Database, TableName } from '../database/database';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query is refetched after each commit that changes one of its `tables`. */
    queryMeta: { tables?: TableName[] };
  }
}

export function createQueryClient(database: Database): QueryClient {
  // Network state must never prevent a request, and SQLite needs no network.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribeToChanges(({ changedTables }) => {
    void queryClient.invalidateQueries({
      predicate: (query) => changedTables.some((table) => query.meta?.tables?.includes(table)),
    });
  });
  return queryClient;
}
