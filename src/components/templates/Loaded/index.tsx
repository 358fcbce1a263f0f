import type { ReactElement } from 'react';
import type { Read } from '@/hooks/useRead';

import { isFinal } from '@/data/ApiError';

import { Page } from '../Page';
import { Awaiting } from '../ReadStates';

interface Props<Value> {
  /** A whole page of its own, such as a form that starts from the value. */
  children(value: Value): ReactElement;
  query: Read<Value>;
  title: string;
}

export function Loaded<Value>({ children, query, title }: Props<Value>): ReactElement {
  return query.data === undefined || isFinal(query.error) ? (
    <Page title={title}>
      <Awaiting query={query} />
    </Page>
  ) : (
    children(query.data)
  );
}
