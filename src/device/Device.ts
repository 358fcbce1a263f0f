import type { ComponentType } from 'react';
import type { Location } from './location';
import type { Maps } from './maps';
import type { Permissions } from './permissions';
import type { Photos } from './photos';
import type { PushGateway } from './PushGateway';

export interface Storage {
  getItem(key: string): Promise<null | string>;
  removeItem(key: string): Promise<void>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Keychain {
  clear(): Promise<void>;
  /** Null when there is no token. Rejects when the keychain cannot be read just now. */
  read(): Promise<null | string>;
  write(token: string): Promise<void>;
}

export interface Network {
  /** A hint that the connection may have changed. Only an answer from the server proves it. */
  onChange(listener: (online: boolean) => void): () => void;
}

export interface BackgroundService {
  /** Keeps timers and sockets running with the phone locked. Calling again replaces the reason. */
  keepRunning(reason: { body: string; title: string; usesLocation: boolean }): Promise<void>;
  stop(): Promise<void>;
}

export interface Download {
  fileName: string;
  headers: Record<string, string>;
  mimeType: string;
  url: string;
}

export interface Files {
  /** Fetches the file and opens the share sheet. Rejects unless the server answered 200. */
  share(download: Download): Promise<void>;
}

export interface DatePickerProps {
  dark: boolean;
  label: string;
  mode: 'date' | 'datetime' | 'time';
  onChange(value: string): void;
  /** What a wall clock shows, in no zone: `2027-06-16`, `2027-06-16T22:00` or `22:00`. */
  value: string;
}

/** All that the app needs of a phone. Each entry point hands in its own. */
export interface Device {
  appVersion: string;
  background: BackgroundService;
  crashes: { report(error: unknown): void };
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  keychain: Keychain;
  locale: { country(): string; timeZone(): string };
  location: Location;
  maps: Maps;
  network: Network;
  permissions: Permissions;
  photos: Photos;
  push?: PushGateway;
  serverUrl: string;
  storage: Storage;
}
