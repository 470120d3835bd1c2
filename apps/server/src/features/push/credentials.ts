import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { parseVariables, readVariable } from '../../shared/config/environment.js';
import { formatIssues, StartupError } from '../../shared/utils/errors.js';

export interface ApnsCredentials {
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  environment: 'production' | 'sandbox';
}

export interface FcmCredentials {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

const apnsVariableSchema = z.string({ error: 'required when another APNS_ variable is set' });
const appleIdSchema = apnsVariableSchema.regex(
  /^[A-Z0-9]{10}$/,
  'expected 10 upper-case letters or digits',
);
const apnsEnvironmentSchema = z.object({
  APNS_KEY_FILE: apnsVariableSchema,
  APNS_KEY_ID: appleIdSchema,
  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: apnsVariableSchema.regex(/^[A-Za-z0-9.-]+$/, 'expected a bundle identifier'),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.email(),
  private_key: z
    .string()
    .refine((pem) => parsePrivateKey(pem)?.asymmetricKeyType === 'rsa', 'expected an RSA key'),
});

// The two parsers discard their errors, whose messages can quote the secret input.
function parsePrivateKey(pem: string): KeyObject | undefined {
  try {
    return createPrivateKey(pem);
  } catch {
    return undefined;
  }
}

function parseServiceAccountJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new StartupError('FCM_SERVICE_ACCOUNT_FILE does not contain valid JSON');
  }
}

/** The error omits `path`, in case the variable was set to the key instead of its path. */
function readCredentialFile(variableName: string, path: string): Promise<string> {
  return readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot read the file at ${variableName} (${error.code})`);
  });
}

/** Resolves with undefined if no APNS_ variable is set. */
export async function loadApnsCredentials(
  variables: NodeJS.ProcessEnv,
): Promise<ApnsCredentials | undefined> {
  const names = Object.keys(apnsEnvironmentSchema.shape);
  if (!names.some((name) => readVariable(variables, name))) return undefined;

  const data = parseVariables(apnsEnvironmentSchema, variables);
  const key = await readCredentialFile('APNS_KEY_FILE', data.APNS_KEY_FILE);
  if (parsePrivateKey(key)?.asymmetricKeyDetails?.namedCurve !== 'prime256v1') {
    throw new StartupError('APNS_KEY_FILE does not contain a P-256 private key (.p8)');
  }
  return {
    key,
    keyId: data.APNS_KEY_ID,
    teamId: data.APNS_TEAM_ID,
    bundleId: data.APNS_BUNDLE_ID,
    environment: data.APNS_ENVIRONMENT,
  };
}

/** Resolves with undefined if FCM_SERVICE_ACCOUNT_FILE is unset. */
export async function loadFcmCredentials(
  variables: NodeJS.ProcessEnv,
): Promise<FcmCredentials | undefined> {
  const path = readVariable(variables, 'FCM_SERVICE_ACCOUNT_FILE');
  if (path === undefined) return undefined;

  const text = await readCredentialFile('FCM_SERVICE_ACCOUNT_FILE', path);
  const { data, error } = serviceAccountSchema.safeParse(parseServiceAccountJson(text));
  if (error) {
    throw new StartupError(
      `FCM_SERVICE_ACCOUNT_FILE is not a service account key: ${formatIssues(error)}`,
    );
  }
  return {
    projectId: data.project_id,
    clientEmail: data.client_email,
    privateKey: data.private_key,
  };
}
