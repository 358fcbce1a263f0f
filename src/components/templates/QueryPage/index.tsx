import type { ReactElement, ReactNode } from 'react';
import type { Read } from '@/hooks/useRead';
import type { FrameProps } from '../Frame';

import { isFinal } from '@/data/ApiError';

import { Page } from '../Page';
import { Awaiting, LastUpdated } from '../ReadStates';

interface Props<Value> extends Omit<FrameProps, 'footer'> {
  children(value: Value): ReactNode;
  footer?(value: Value): ReactNode;
  query: Read<Value>;
}

/** A page about one thing, with its loading, failed and offline states. */
export function QueryPage<Value>({
  children,
  footer,
  query,
  ...frame
}: Props<Value>): ReactElement {
  // What the server now refuses to show is not shown from the cache either.
  const value = isFinal(query.error) ? undefined : query.data;
  return (
    <Page {...frame} footer={value !== undefined && footer?.(value)} onRefresh={query.refetch}>
      {value === undefined ? (
        <Awaiting query={query} />
      ) : (
        <>
          <LastUpdated query={query} />
          {children(value)}
        </>
      )}
    </Page>
  );
}
