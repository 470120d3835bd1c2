import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { APP_DIRECTORY } from './expoCli';

/** Runs the resolver that CocoaPods and Gradle call, and returns its entry for the local module. */
async function resolvePrivacyModule(platform: 'apple' | 'android') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY },
  );
  const { modules } = JSON.parse(stdout) as { modules: { packageName: string }[] };
  return modules.find(({ packageName }) => packageName === 'sotto-privacy');
}

it('links the backup exclusion and the app-switcher overlay on iOS', async () => {
  await expect(resolvePrivacyModule('apple')).resolves.toMatchObject({
    pods: [{ podName: 'SottoPrivacy' }],
    modules: [{ class: 'BackupExclusionModule' }],
    appDelegateSubscribers: ['AppSwitcherOverlaySubscriber'],
  });
});

it('links the Recents listener on Android', async () => {
  await expect(resolvePrivacyModule('android')).resolves.toMatchObject({
    projects: [{ packages: ['app.sotto.privacy.SottoPrivacyPackage'] }],
  });
});
