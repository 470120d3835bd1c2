import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadApnsCredentials, loadFcmCredentials } from '../src/features/push/credentials.js';
import { loadPushSenders } from '../src/features/push/loadPushSenders.js';
import { StartupError } from '../src/shared/utils/errors.js';
import { createLogger } from '../src/shared/utils/logger.js';
import { APNS_CREDENTIALS, FCM_CREDENTIALS } from './support/pushCredentials.js';

const directory = mkdtempSync(join(tmpdir(), 'sotto-credentials-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(content: string): string {
  const path = join(directory, randomUUID());
  writeFileSync(path, content);
  return path;
}

const serviceAccount = {
  type: 'service_account',
  project_id: FCM_CREDENTIALS.projectId,
  client_email: FCM_CREDENTIALS.clientEmail,
  private_key: FCM_CREDENTIALS.privateKey,
};
const fcmVariables = { FCM_SERVICE_ACCOUNT_FILE: createFile(JSON.stringify(serviceAccount)) };
const apnsVariables = {
  APNS_KEY_FILE: createFile(APNS_CREDENTIALS.key),
  APNS_KEY_ID: APNS_CREDENTIALS.keyId,
  APNS_TEAM_ID: APNS_CREDENTIALS.teamId,
  APNS_BUNDLE_ID: APNS_CREDENTIALS.bundleId,
};

describe('loadApnsCredentials', () => {
  it('reads the key file and defaults to the production environment', async () => {
    expect(await loadApnsCredentials(apnsVariables)).toEqual(APNS_CREDENTIALS);
  });

  it('treats blank variables as unset', async () => {
    expect(await loadApnsCredentials({ APNS_KEY_FILE: '', APNS_KEY_ID: ' ' })).toBeUndefined();
  });

  it.each([
    ['APNS_TEAM_ID: required when another APNS_ variable is set', { APNS_TEAM_ID: undefined }],
    ['APNS_KEY_ID: expected 10 upper-case letters or digits', { APNS_KEY_ID: 'AuthKey_1.p8' }],
    ['APNS_ENVIRONMENT: Invalid option', { APNS_ENVIRONMENT: 'staging' }],
    ['Cannot read the file at APNS_KEY_FILE (ENOENT)', { APNS_KEY_FILE: join(directory, 'none') }],
    [
      'APNS_KEY_FILE does not contain a P-256',
      { APNS_KEY_FILE: createFile(FCM_CREDENTIALS.privateKey) },
    ],
  ])('fails with "%s"', async (expectedMessage, overrides) => {
    const result = loadApnsCredentials({ ...apnsVariables, ...overrides });

    await expect(result).rejects.toThrow(expectedMessage);
  });
});

describe('loadFcmCredentials', () => {
  it('reads the service account file', async () => {
    expect(await loadFcmCredentials(fcmVariables)).toEqual(FCM_CREDENTIALS);
  });

  it.each([
    ['project_id', { project_info: { project_id: 'sotto-test' } }],
    ['private_key', { ...serviceAccount, private_key: 'truncated' }],
  ])('names the invalid field %s', async (fieldName, content) => {
    const path = createFile(JSON.stringify(content));

    const result = loadFcmCredentials({ FCM_SERVICE_ACCOUNT_FILE: path });

    await expect(result).rejects.toThrow(`is not a service account key: ${fieldName}`);
  });

  it('reports invalid JSON without quoting the file', async () => {
    const result = loadFcmCredentials({ FCM_SERVICE_ACCOUNT_FILE: createFile('secret') });

    await expect(result).rejects.toThrow(
      new StartupError('FCM_SERVICE_ACCOUNT_FILE does not contain valid JSON'),
    );
  });
});

describe('loadPushSenders', () => {
  async function collectLogLines(variables: NodeJS.ProcessEnv): Promise<string[]> {
    const logLines: string[] = [];
    await loadPushSenders(
      variables,
      createLogger('info', { write: (line) => logLines.push(line) }),
    );
    return logLines;
  }

  it.each([
    ['ios and android', {}],
    ['ios', fcmVariables],
    ['android', apnsVariables],
  ])('logs once that push is disabled for %s', async (platforms, variables) => {
    expect(await collectLogLines(variables)).toEqual([
      expect.stringContaining(`push is disabled for ${platforms}:`),
    ]);
  });

  it('logs nothing when both platforms have credentials', async () => {
    expect(await collectLogLines({ ...apnsVariables, ...fcmVariables })).toEqual([]);
  });
});
