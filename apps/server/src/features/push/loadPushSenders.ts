import type { Logger } from 'pino';

import { ApnsSender } from './ApnsSender.js';
import { loadApnsCredentials, loadFcmCredentials } from './credentials.js';
import { FcmSender } from './FcmSender.js';
import type { PushSenders } from './PushSender.js';

/** Creates a sender for each platform that has credentials, and logs one warning for the others. */
export async function loadPushSenders(
  variables: NodeJS.ProcessEnv,
  logger: Logger,
): Promise<PushSenders> {
  const apnsCredentials = await loadApnsCredentials(variables);
  const fcmCredentials = await loadFcmCredentials(variables);
  const senders = {
    ios: apnsCredentials && new ApnsSender(apnsCredentials),
    android: fcmCredentials && new FcmSender(fcmCredentials),
  };

  const disabledPlatforms = Object.entries(senders)
    .filter(([, sender]) => !sender)
    .map(([platform]) => platform);
  if (disabledPlatforms.length > 0) {
    logger.warn(`push is disabled for ${disabledPlatforms.join(' and ')}: no credentials are set`);
  }
  return senders;
}
