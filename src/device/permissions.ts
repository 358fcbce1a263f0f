export type PermissionKind = 'camera' | 'location' | 'notifications';

/** Once `blocked`, the system asks no more, and only its settings can change the answer. */
export type PermissionState = 'askable' | 'blocked' | 'granted';

export interface Permissions {
  check(kind: PermissionKind): Promise<PermissionState>;
  openSettings(): Promise<void>;
  request(kind: PermissionKind): Promise<PermissionState>;
}
