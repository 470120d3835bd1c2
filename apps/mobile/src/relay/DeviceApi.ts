import type { PushToken } from '@/platform';

import { assertSuccess, createHttpClient, type HttpClient } from './httpClient';

const HTTP_TIMEOUT_MS = 30_000;

export interface DeviceCredentials {
  deviceId: string;
  accessToken: string;
}

/** The relay's device routes. Each method rejects on a network failure or an error status. */
export class DeviceApi {
  private readonly client: HttpClient;
  private readonly params: { path: { deviceId: string } };

  constructor(relayUrl: string, { deviceId, accessToken }: DeviceCredentials) {
    this.client = createHttpClient(relayUrl, accessToken, HTTP_TIMEOUT_MS);
    this.params = { path: { deviceId } };
  }

  async registerDevice(pushToken: PushToken | null, signal: AbortSignal): Promise<void> {
    const { response } = await this.client.PUT('/v1/devices/{deviceId}', {
      params: this.params,
      body: { pushToken },
      signal,
    });
    assertSuccess(response);
  }

  async deleteDevice(): Promise<void> {
    const { response } = await this.client.DELETE('/v1/devices/{deviceId}', {
      params: this.params,
    });
    assertSuccess(response);
  }
}
