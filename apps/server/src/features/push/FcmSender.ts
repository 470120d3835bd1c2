import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';

import { PUSH_REQUEST_TIMEOUT_MS } from '../../shared/config/timeouts.js';
import type { FcmCredentials } from './credentials.js';
import { PUSH_NOTIFICATION_BODY } from './PushGateway.js';
import type { PushResult, PushSender } from './PushSender.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** Must equal the id of the notification channel that the app creates. */
const ANDROID_CHANNEL_ID = 'messages';

const oauthErrorSchema = z.object({ error: z.string() });
const fcmErrorSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function parseErrorReason({ status, data }: gaxios.GaxiosResponse<unknown>): string {
  const oauthError = oauthErrorSchema.safeParse(data).data?.error;
  const fcmError = fcmErrorSchema.safeParse(data).data?.error;
  const fcmErrorCode = fcmError?.details.find((detail) => detail.errorCode)?.errorCode;
  return oauthError ?? fcmErrorCode ?? fcmError?.status ?? `HTTP ${status}`;
}

export class FcmSender implements PushSender {
  private readonly client: JWT;
  private readonly sendUrl: string;

  constructor(
    { projectId, clientEmail, privateKey }: FcmCredentials,
    transporterOptions: gaxios.GaxiosOptions = {},
  ) {
    this.sendUrl = `https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`;
    // Unlike GoogleAuth, JWT neither searches for default credentials nor probes a metadata server.
    this.client = new JWT({
      email: clientEmail,
      key: privateKey,
      scopes: MESSAGING_SCOPE,
      transporterOptions: { timeout: PUSH_REQUEST_TIMEOUT_MS, ...transporterOptions },
    });
  }

  async sendNotification(deviceToken: string): Promise<PushResult> {
    const message = {
      token: deviceToken,
      notification: { body: PUSH_NOTIFICATION_BODY },
      android: {
        priority: 'HIGH',
        notification: { channel_id: ANDROID_CHANNEL_ID, sound: 'default' },
      },
    };

    try {
      await this.client.request({ url: this.sendUrl, method: 'POST', data: { message } });
      return { status: 'sent' };
    } catch (error) {
      if (!(error instanceof gaxios.GaxiosError) || !error.response) throw error;
      const reason = parseErrorReason(error.response);
      // Status 404 alone is not sufficient, because a wrong project id causes it too.
      return reason === 'UNREGISTERED'
        ? { status: 'unregistered' }
        : { status: 'rejected', reason };
    }
  }
}
