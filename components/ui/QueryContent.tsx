import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isNotFoundError } from '@/services/api-error';
import QueryBanner from './QueryBanner';
import QueryFallback from './QueryFallback';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders every state of a query. Loaded content stays when a later request fails. */
export default function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  if (query.data === undefined || isNotFoundError(query.error)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <QueryBanner query={query} />
      {children(query.data)}
    </>
  );
}
