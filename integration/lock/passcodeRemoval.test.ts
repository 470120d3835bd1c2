import { AppService } from '@/services';

import { createNodeDevice } from '../../dev/adapters/createNodeDevice';
import { registerCleanup } from '../support/cleanup';

const PASSCODE = 'abc123';

async function createOfflineAppThatLocksOnBackground() {
  const device = createNodeDevice();
  registerCleanup(async () => device.kill());
  device.isConnected.set(false);
  const app = new AppService({ adapters: device.createAdapters(), relayUrl: 'http://localhost' });
  await app.launch();
  await app.createIdentity();
  await app.lock.setPasscode(PASSCODE);
  await app.lock.setLocksOnBackground(true);
  return { device, app };
}

it('undoes a lock that happens while the passcode is being removed', async () => {
  const { device, app } = await createOfflineAppThatLocksOnBackground();
  const statuses: string[] = [];
  app.state.listen(({ status }) => statuses.push(status));

  const pendingRemoval = app.lock.removePasscode(PASSCODE);
  device.visibility.set('background');
  await pendingRemoval;
  await app.stop();

  expect(statuses).toEqual(['locked', 'ready', 'launching']);
});
