import type { Geo } from '@cordon/contract/geo';

export interface Fix extends Geo {
  accuracyM: number;
  /** Milliseconds since 1970, by the phone's own clock. */
  takenAt: number;
}

export interface Location {
  /** Reports fixes, with the phone locked too, until the returned function is called. */
  follow(listener: (fix: Fix) => void): () => void;
  /** One fresh fix. It can reject, or never answer. */
  read(): Promise<Fix>;
}
