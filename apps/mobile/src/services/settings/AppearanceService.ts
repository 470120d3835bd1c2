import { atom } from 'nanostores';

import type { AppearanceSetting, SecureItems } from '@/storage';

/** Kept in secure storage and not in the database, because Unlock needs it too. */
export class AppearanceService {
  readonly setting = atom<AppearanceSetting>('system');

  constructor(private readonly secureItems: SecureItems) {}

  async loadSetting(): Promise<void> {
    this.setting.set((await this.secureItems.appearance.read()) ?? 'system');
  }

  async changeSetting(setting: AppearanceSetting): Promise<void> {
    await this.secureItems.appearance.write(setting);
    this.setting.set(setting);
  }
}
