import type { ReactElement } from 'react';

const RING = 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0';

const STROKES = {
  back: 'M20 12H4m7-7-7 7 7 7',
  bad: `${RING}m6-3 6 6m0-6-6 6`,
  credentials: 'M3 5h18v14H3zM7 9h3v4H7zm7 0h3m-3 4h3',
  good: `${RING}m5 0 3 3 5-6`,
  members: 'M8 8a4 4 0 1 0 8 0 4 4 0 1 0-8 0M5 21a7 6 0 0 1 14 0',
  objections: `${RING}m9-5v5l3 2`,
  reports: 'M5 21V4h14l-3 5 3 5H5',
  search: 'M4 11a7 7 0 1 0 14 0 7 7 0 1 0-14 0m12 5 5 5',
  warning: 'M12 3 2 20h20zm0 7v3m0 4h.01',
};

export type IconName = keyof typeof STROKES;

export function Icon({ name }: { name: IconName }): ReactElement {
  return (
    <svg aria-hidden className="icon" viewBox="0 0 24 24">
      <path d={STROKES[name]} />
    </svg>
  );
}

export function Emblem({ size }: { size: number }): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 96 96" width={size} xmlns="http://www.w3.org/2000/svg">
      <g fill="none" stroke="#5C7AEA" strokeLinecap="round" strokeWidth={13}>
        <path d="M74 26.1A34 34 0 1 0 74 69.9" />
      </g>
      <circle cx={48} cy={48} fill="currentColor" r={11} />
      <circle cx={82} cy={48} fill="#3DDC97" r={7.5} />
    </svg>
  );
}
