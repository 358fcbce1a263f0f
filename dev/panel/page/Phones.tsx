import type { ReactElement } from 'react';
import type { PanelMessage } from '../../browser/listenToPanel';

const APP = `http://${location.hostname}:${Number(location.port) + 1}`;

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
          src={`${APP}/?phone=${side}&at=${spot}`}
          title={`${side} phone`}
        />
      ))}
    </div>
  );
}

export function tellPhones(sides: string[], message: PanelMessage): void {
  for (const side of sides) {
    document.querySelector<HTMLIFrameElement>(`#${side}`)?.contentWindow?.postMessage(message, APP);
  }
}
