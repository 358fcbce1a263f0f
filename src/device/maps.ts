import type { Geo } from '@cordon/contract/geo';
import type { ComponentType, ReactNode } from 'react';

export interface MapProps {
  /** The map moves here whenever this or `spanKm` changes, and is the user's to pan in between. */
  center: Geo;
  children?: ReactNode;
  dark: boolean;
  label: string;
  onPress?(point: Geo): void;
  spanKm: number;
}

export interface MarkerProps {
  /** Drawn centered on the point. */
  children: ReactNode;
  geo: Geo;
  label: string;
  /** Marks the phone's own position. */
  own?: boolean;
  /** Drawn over the others. */
  raised?: boolean;
}

export interface CircleProps {
  center: Geo;
  color: string;
  radiusM: number;
}

export interface Maps {
  Circle: ComponentType<CircleProps>;
  /** Fills its parent. */
  MapView: ComponentType<MapProps>;
  Marker: ComponentType<MarkerProps>;
}
