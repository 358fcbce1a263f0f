import type { ReactElement } from 'react';

import { Frame } from '../components/Frame';
import { link } from '../links';

const WORDING: Record<number, [title: string, advice: string]> = {
  403: ['Nothing was changed', 'That form was out of date, or did not come from this console.'],
  404: ['This is no longer here', 'A colleague may have settled it, or its member may have left.'],
};

export function FailurePage({
  message,
  status,
}: {
  message: string;
  status: number;
}): ReactElement {
  const [title, advice] = WORDING[status] ?? ['That did not work', message];
  return (
    <Frame title={title}>
      <div className="card empty">
        <h1>{title}</h1>
        <p className="quiet">{advice}</p>
        <a className="button" href={link('')}>
          Back to the queue
        </a>
      </div>
    </Frame>
  );
}
