import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type Express } from 'express';
import type { gaxios } from 'google-auth-library';
import { z } from 'zod';

import { FcmSender } from '../../src/features/push/FcmSender.js';
import { FCM_CREDENTIALS } from './pushCredentials.js';

export const ACCESS_TOKEN = 'mock-access-token';

const tokenRequestSchema = z.object({ assertion: z.string() });

/** Null leaves requests unanswered. */
type MockResponse = { status: number; body: object | string } | null;

/** Google's OAuth token endpoint and FCM's send endpoint, as one HTTP server on loopback. */
export class MockFcmServer {
  readonly tokenAssertions: string[] = [];
  readonly sendRequests: { projectId: string; authorization?: string; body: unknown }[] = [];
  tokenResponse: MockResponse = {
    status: 200,
    body: { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3599 },
  };
  sendResponse: MockResponse = { status: 200, body: { name: 'projects/sotto-test/messages/1' } };
  private readonly server = createServer(this.buildApp());

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** The library's token URL is a constant, so the sender's fetch maps every URL to this server. */
  createSender(options: Pick<gaxios.GaxiosOptions, 'timeout'> = {}): FcmSender {
    const { port } = this.server.address() as AddressInfo;
    return new FcmSender(FCM_CREDENTIALS, {
      fetchImplementation: (input, init) => {
        const { host, pathname } = new URL(new Request(input).url);
        return fetch(`http://127.0.0.1:${port}/${host}${pathname}`, init);
      },
      ...options,
    });
  }

  private buildApp(): Express {
    return express()
      .use(express.json(), express.urlencoded())
      .post('/oauth2.googleapis.com/token', (request, response) => {
        this.tokenAssertions.push(tokenRequestSchema.parse(request.body).assertion);
        if (!this.tokenResponse) return;
        response.status(this.tokenResponse.status).send(this.tokenResponse.body);
      })
      .post('/fcm.googleapis.com/v1/projects/:projectId/messages\\:send', (request, response) => {
        this.sendRequests.push({
          projectId: request.params.projectId,
          authorization: request.headers.authorization,
          body: request.body,
        });
        if (!this.sendResponse) return;
        response.status(this.sendResponse.status).send(this.sendResponse.body);
      });
  }
}
