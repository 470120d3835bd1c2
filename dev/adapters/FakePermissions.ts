import { atom, map } from 'nanostores';

import type { PermissionName, Permissions, PermissionStatus } from '@/platform';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export const GRANTED_PERMISSIONS: PermissionStatuses = {
  notifications: 'granted',
  camera: 'granted',
  microphone: 'granted',
  photoLibrary: 'granted',
};

export class FakePermissions implements Permissions {
  readonly statuses = map<PermissionStatuses>({
    notifications: 'undetermined',
    camera: 'undetermined',
    microphone: 'undetermined',
    photoLibrary: 'undetermined',
  });
  /** The user's answer to each prompt from now on. */
  readonly promptAnswer = atom<'granted' | 'denied'>('granted');
  settingsOpenCount = 0;

  constructor(private readonly showPrompt: () => Promise<void>) {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses.get()[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if ((await this.getStatus(name)) === 'undetermined') {
      await this.showPrompt();
      this.statuses.setKey(name, this.promptAnswer.get());
    }
    return this.getStatus(name);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
