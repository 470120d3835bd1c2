import { setImmediate } from 'node:timers/promises';

import { createNodeDevice } from '../createNodeDevice';
import type { FakeDevice } from '../FakeDevice';

const STORE_KEY = new Uint8Array(32).fill(1);
const INSERT_NOTE = "INSERT INTO notes VALUES ('private text')";

async function launchWithDatabase() {
  const device = createNodeDevice();
  const adapters = device.createAdapters();
  const connection = await adapters.sqlDatabase.open(STORE_KEY);
  await connection.executeScript('CREATE TABLE notes (body TEXT)');
  return { device, adapters, connection };
}

async function countNotesAfterRelaunch(device: FakeDevice): Promise<number> {
  await device.createAdapters().sqlDatabase.open(STORE_KEY);
  return device.queryDatabase('SELECT body FROM notes').length;
}

describe('database', () => {
  it('rejects a wrong store key', async () => {
    const { device } = await launchWithDatabase();

    const result = device.createAdapters().sqlDatabase.open(new Uint8Array(32));

    await expect(result).rejects.toThrow('wrong secret key');
  });

  it('stores no plaintext', async () => {
    const { device, connection } = await launchWithDatabase();
    await connection.executeScript(INSERT_NOTE);

    const storedBytes = Buffer.concat((await device.readStorage()).map(([, value]) => value));

    expect(storedBytes.length).toBeGreaterThan(4096);
    expect(storedBytes.includes('private text')).toBe(false);
  });

  it('rejects a write while the disk is full', async () => {
    const { device, connection } = await launchWithDatabase();

    device.faults.isDiskFull.set(true);

    await expect(connection.executeScript(INSERT_NOTE)).rejects.toThrow('disk is full');
  });
});

describe('kill', () => {
  it('keeps committed rows and rolls back the open transaction', async () => {
    const { device, connection } = await launchWithDatabase();
    await connection.executeScript(`BEGIN; ${INSERT_NOTE}; COMMIT`);
    await connection.executeScript(`BEGIN; ${INSERT_NOTE}`);

    device.kill();

    expect(await countNotesAfterRelaunch(device)).toBe(1);
  });

  it('leaves later calls pending and without effect', async () => {
    const { device, connection } = await launchWithDatabase();

    device.kill();
    const result = connection.executeScript(INSERT_NOTE);

    expect(await Promise.race([result, setImmediate('pending')])).toBe('pending');
    expect(await countNotesAfterRelaunch(device)).toBe(0);
  });

  it('disconnects only the killed process', async () => {
    const { device, adapters } = await launchWithDatabase();

    device.kill();

    expect(device.createAdapters().networkMonitor.isConnected.get()).toBe(true);
    expect(adapters.networkMonitor.isConnected.get()).toBe(false);
  });

  it('cancels the timers of the process', async () => {
    const { device, adapters } = await launchWithDatabase();
    const callback = jest.fn();
    adapters.clock.startTimer(callback, 1000);

    device.kill();
    device.clock.advance(1000);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('killAfterWrites', () => {
  it('counts secure-storage writes and commits, and keeps the last one', async () => {
    const { device, adapters, connection } = await launchWithDatabase();

    device.killAfterWrites(2);
    await adapters.secureStorage.setItem('key', 'value');
    void connection.executeScript(INSERT_NOTE);
    void connection.executeScript(INSERT_NOTE);

    expect(await countNotesAfterRelaunch(device)).toBe(1);
  });

  it('does not count a read-only transaction', async () => {
    const { device, connection } = await launchWithDatabase();

    device.killAfterWrites(1);
    await connection.executeScript('BEGIN; SELECT body FROM notes; COMMIT');

    expect(device.isRunning.get()).toBe(true);
  });
});
