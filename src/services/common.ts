export type Unsubscribe = () => void;

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}
