import { once } from 'node:events';
import {
  createSecureServer,
  type Http2ServerRequest,
  type Http2ServerResponse,
  type Http2Session,
  type IncomingHttpHeaders,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { ProviderOptions } from '@parse/node-apn';
import { generate as generateCertificate } from 'selfsigned';

import { ApnsSender } from '../../src/features/push/ApnsSender.js';
import { APNS_CREDENTIALS } from './pushCredentials.js';

const HOST = 'localhost';

const pendingCertificate = generateCertificate([{ name: 'commonName', value: HOST }], {
  keyType: 'ec',
  algorithm: 'sha256',
});

/** An HTTP/2 server on loopback that records requests and answers each with `response`. */
export class MockApnsServer {
  readonly requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
  /** Null leaves requests unanswered. */
  response: { status: number; reason?: string } | null = { status: 200 };
  private readonly sessions: Http2Session[] = [];
  private certificate = '';
  private readonly server = createSecureServer()
    .on('session', (session) => this.sessions.push(session))
    .on('request', (request, response) => void this.handleRequest(request, response));

  async start(): Promise<void> {
    const { cert, private: key } = await pendingCertificate;
    this.certificate = cert;
    this.server.setSecureContext({ cert, key });
    await once(this.server.listen(0, HOST), 'listening');
  }

  async stop(): Promise<void> {
    for (const session of this.sessions) session.destroy();
    this.server.close();
    await once(this.server, 'close');
  }

  /** Replaces both of the provider's default hosts with this server. */
  createSender(options: Pick<ProviderOptions, 'requestTimeout'> = {}): ApnsSender {
    const { port } = this.server.address() as AddressInfo;
    return new ApnsSender(APNS_CREDENTIALS, {
      address: `${HOST}:${port}`,
      port,
      manageChannelsAddress: `${HOST}:${port}`,
      manageChannelsPort: port,
      ca: [this.certificate],
      ...options,
    });
  }

  private async handleRequest(request: Http2ServerRequest, response: Http2ServerResponse) {
    if (!this.response) return;

    const { status, reason } = this.response;
    this.requests.push({ headers: request.headers, body: await json(request) });
    response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
  }
}
