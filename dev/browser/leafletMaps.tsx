import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';
import type { CircleProps, MapProps, Maps, MarkerProps } from '@/device/maps';

import L from 'leaflet';
import { createContext, use, useCallback, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { themes } from '@/assets/theme';

import { offlineBackdrop } from './offlineBackdrop';

const MapContext = createContext<L.Map | undefined>(undefined);

/** Dragging the phone's own marker calls `onOwnMove`, which stands in for walking. */
export function leafletMaps(onOwnMove: (point: Geo) => void): Maps {
  return { Circle, MapView, Marker: (props) => <Marker {...props} onDrag={onOwnMove} /> };
}

function MapView({
  center: { lat, lng },
  children,
  dark,
  label,
  onPress,
  spanKm,
}: MapProps): ReactElement {
  const [map, setMap] = useState<L.Map>();
  const { colors } = themes[dark ? 'dark' : 'light'];

  const mount = useCallback((element: HTMLDivElement) => {
    const created = L.map(element, {
      attributionControl: false,
      maxZoom: 19,
      zoomAnimation: false,
      zoomSnap: 0.25,
    });
    L.control.scale({ imperial: false }).addTo(created.setView([0, 0], 1));
    const resizing = new ResizeObserver(() => created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    map?.fitBounds(L.latLng(lat, lng).toBounds(spanKm * 1000), { animate: false });
  }, [lat, lng, map, spanKm]);
  useEffect(() => map && show(map, offlineBackdrop(colors)), [colors, map]);
  useEffect(() => {
    const press = ({ latlng }: L.LeafletMouseEvent): void => onPress?.(geoOf(latlng));
    map?.on('click', press);
    return () => void map?.off('click', press);
  }, [map, onPress]);

  const palette = { '--card': colors.card, '--line': colors.line, '--text': colors.text };
  return (
    <MapContext value={map}>
      <div
        aria-label={label}
        ref={mount}
        role="group"
        style={{ ...palette, background: colors.page, inset: 0, position: 'absolute', zIndex: 0 }}
      />
      {children}
    </MapContext>
  );
}

function Marker({
  children,
  geo: { lat, lng },
  label,
  onDrag,
  own = false,
  raised,
}: { onDrag(point: Geo): void } & MarkerProps): ReactElement {
  const map = use(MapContext);
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = L.divIcon({ className: 'map-marker', html: element, iconSize: [0, 0] });
    const marker = L.marker([lat, lng], {
      draggable: own,
      icon,
      keyboard: false,
      zIndexOffset: raised ? 1000 : 0,
    });
    marker.on('dragend', () => onDrag(geoOf(marker.getLatLng())));
    return map && show(map, marker);
  }, [element, lat, lng, map, onDrag, own, raised]);
  return createPortal(
    <div aria-label={label} role="img" style={{ display: 'flex' }}>
      {children}
    </div>,
    element,
  );
}

function Circle({ center: { lat, lng }, color, radiusM }: CircleProps): null {
  const map = use(MapContext);
  useEffect(
    () =>
      map &&
      show(
        map,
        L.circle([lat, lng], {
          color,
          fillOpacity: 0.08,
          interactive: false,
          radius: radiusM,
          weight: 1,
        }),
      ),
    [color, lat, lng, map, radiusM],
  );
  return null;
}

function show(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

function geoOf(point: L.LatLng): Geo {
  const { lat, lng } = point.wrap();
  return { lat, lng };
}
