import type { ReactElement } from 'react';

const TURNS = [0, 90, 180, 270];

export function Photo({ alt, src }: { alt: string; src: string }): ReactElement {
  return (
    <div className="card photo stack">
      <div className="stage">
        <img alt={alt} src={src} />
      </div>
      <div className="tools">
        <div aria-label="Turn the photo" className="segments" role="radiogroup">
          {TURNS.map((degrees) => (
            <label key={degrees}>
              <input defaultChecked={degrees === 0} name="turn" type="radio" value={degrees} />
              {degrees}°
            </label>
          ))}
        </div>
        <a accessKey="z" className="button plain" href={src} rel="noreferrer" target="_blank">
          Full size
        </a>
      </div>
    </div>
  );
}
