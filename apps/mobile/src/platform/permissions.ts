export type PermissionName = 'notifications' | 'camera' | 'microphone' | 'photoLibrary';

/** After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`, and resolves to the new status. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
