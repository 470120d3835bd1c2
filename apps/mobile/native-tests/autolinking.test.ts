import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { APP_DIRECTORY } from './expoCli';

/** Runs the resolver that CocoaPods and Gradle call, and returns its entry for a local module. */
async function resolveLocalModule(moduleName: string, platform: 'apple' | 'android') {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: APP_DIRECTORY },
  );
  const { modules } = JSON.parse(stdout) as { modules: { packageName: string }[] };
  return modules.find(({ packageName }) => packageName === moduleName);
}

it('links the backup exclusion and the app-switcher overlay on iOS', async () => {
  await expect(resolveLocalModule('sotto-privacy', 'apple')).resolves.toMatchObject({
    pods: [{ podName: 'SottoPrivacy' }],
    modules: [{ class: 'BackupExclusionModule' }],
    appDelegateSubscribers: ['AppSwitcherOverlaySubscriber'],
  });
});

it('links the Recents listener on Android', async () => {
  await expect(resolveLocalModule('sotto-privacy', 'android')).resolves.toMatchObject({
    projects: [{ packages: ['app.sotto.privacy.SottoPrivacyPackage'] }],
  });
});

it('links the activity stop event and the background timer on Android', async () => {
  await expect(resolveLocalModule('sotto-privacy', 'android')).resolves.toMatchObject({
    projects: [
      {
        modules: [
          { classifier: 'app.sotto.privacy.ActivityStopModule' },
          { classifier: 'app.sotto.privacy.BackgroundTimerModule' },
        ],
      },
    ],
  });
});

it('links the recording haptics module on iOS', async () => {
  await expect(resolveLocalModule('sotto-media', 'apple')).resolves.toMatchObject({
    pods: [{ podName: 'SottoMedia' }],
    modules: [{ class: 'RecordingHapticsModule' }],
  });
});

it('links the media module on Android', async () => {
  await expect(resolveLocalModule('sotto-media', 'android')).resolves.toMatchObject({
    projects: [{ modules: [{ classifier: 'app.sotto.media.SottoMediaModule' }] }],
  });
});
