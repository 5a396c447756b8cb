import type { QueryFunctionContext } from '@tanstack/react-query';

/**
 * Gives a query that has no data its stored copy, so a screen does not wait for a slow network. If the request then
 * fails, the query has both `data` and `error`.
 */
export function showStoredData(
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  storedData: unknown,
): void {
  if (storedData !== null && client.getQueryData(queryKey) === undefined) {
    client.setQueryData(queryKey, storedData, { updatedAt: 0 });
  }
}
