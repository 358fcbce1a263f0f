import type { ComponentProps, PropsWithChildren, ReactElement, ReactNode } from 'react';

import { link } from '../links';
import { useVisit } from '../visit';
import { Frame, Keys } from './Frame';
import { Icon } from './Icon';

interface Props extends PropsWithChildren {
  evidence: ReactNode;
  id: string;
  keys: ComponentProps<typeof Keys>['of'];
  status: ReactNode;
  title: string;
  warning?: ReactNode;
}

/** The evidence, large, beside the facts and the decisions. */
export function CaseFrame({
  children,
  evidence,
  id,
  keys,
  status,
  title,
  warning,
}: Props): ReactElement {
  const filters = { ...useVisit().filters, cursor: undefined };
  return (
    <Frame title={title}>
      <div className="title">
        <a aria-label="Back to the queue" className="back" href={link('', filters)}>
          <Icon name="back" />
        </a>
        <div>
          <h1>{title}</h1>
          {status}
        </div>
        <a accessKey="n" className="button plain" href={link('/next', { ...filters, skipped: id })}>
          Next
        </a>
      </div>
      {warning}
      <div className="columns">
        <div className="stack">{evidence}</div>
        <div className="stack">{children}</div>
      </div>
      <Keys of={{ ...keys, N: 'Next' }} />
    </Frame>
  );
}
