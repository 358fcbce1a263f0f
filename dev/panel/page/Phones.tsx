import type { ReactElement } from 'react';
import type { PanelMessage } from '../../browser/listenToPanel';

import { neighbor } from './calls';

// Each stands near the job that is under way.
const SPOTS = { Left: '34.0509,-118.2590', Right: '34.0498,-118.2608' };

export const SIDES = Object.keys(SPOTS);

export function Phones(): ReactElement {
  return (
    <div className="phones">
      {Object.entries(SPOTS).map(([side, spot]) => (
        <iframe
          allow="camera"
          id={side}
          key={side}
          src={`${neighbor(1)}/?phone=${side}&at=${spot}`}
          title={`${side} phone`}
        />
      ))}
    </div>
  );
}

export function tellPhones(sides: string[], message: PanelMessage): void {
  for (const side of sides) {
    document
      .querySelector<HTMLIFrameElement>(`#${side}`)
      ?.contentWindow?.postMessage(message, neighbor(1));
  }
}
