import type { ComponentType, Ref } from 'react';

export const PHOTO_EDGE_PIXELS = 2560;

/** A JPEG on the phone, no longer than `PHOTO_EDGE_PIXELS` a side. Its `uri` outlives a restart. */
export interface Photo {
  height: number;
  uri: string;
  width: number;
}

export interface Shutter {
  capture(): Promise<Photo>;
}

export interface ViewfinderProps {
  onError(error: Error): void;
  ref: Ref<Shutter>;
}

export interface Photos {
  /** Adds the photo to a multipart body, in the form that this platform's `FormData` takes. */
  attach(form: FormData, field: string, photo: Photo): Promise<void>;
  /** Deletes the phone's copy, once it is sent or no longer wanted. */
  discard(photo: Photo): Promise<void>;
  /** Opens the gallery. Null when the user backs out. */
  pick(): Promise<null | Photo>;
  /** The camera's live picture, filling its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
