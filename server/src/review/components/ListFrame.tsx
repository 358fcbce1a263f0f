import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Frame } from './Frame';

interface Props extends PropsWithChildren {
  action?: ReactNode;
  order: string;
  title: string;
}

export function ListFrame({ action, children, order, title }: Props): ReactElement {
  return (
    <Frame title={title}>
      <div className="title">
        <div>
          <h1>{title}</h1>
          <small>{order}</small>
        </div>
        {action}
      </div>
      {children}
    </Frame>
  );
}
