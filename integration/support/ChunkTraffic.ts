import type { IncomingMessage, ServerResponse } from 'node:http';

import { sumBy } from 'es-toolkit';

const CHUNK_PATH_PATTERN = /^\/v1\/attachments\/[^/]+\/chunks\/(\d+)$/;

interface ChunkRequest {
  chunkIndex: number;
  /** The declared length, also when the request is cut before all of it is sent. */
  bodyLength: number;
}

type ChunkHandler = (request: ChunkRequest, forward: () => void, response: ServerResponse) => void;

const forwardImmediately: ChunkHandler = (_, forward) => forward();

/** Records one client's chunk uploads and downloads, and applies one fault at a time to them. */
export class ChunkTraffic {
  readonly requests: ChunkRequest[] = [];

  private handler = forwardImmediately;
  private readonly stalledRequests: (() => void)[] = [];

  constructor(private readonly closeAllConnections: () => void) {}

  get uploadedBytes(): number {
    return sumBy(this.requests, ({ bodyLength }) => bodyLength);
  }

  countRequests(chunkIndex: number): number {
    return this.requests.filter((request) => request.chunkIndex === chunkIndex).length;
  }

  /** Leaves the requests for `firstChunkIndex` and later chunks unanswered. */
  stallFrom(firstChunkIndex: number): void {
    this.handler = ({ chunkIndex }, forward) => {
      if (chunkIndex < firstChunkIndex) forward();
      else this.stalledRequests.push(forward);
    };
  }

  /** Closes every connection, the socket included, each time `intervalBytes` more are uploaded. */
  disconnectEvery(intervalBytes: number): void {
    let bytesSinceDisconnect = 0;
    this.handler = ({ bodyLength }, forward) => {
      bytesSinceDisconnect += bodyLength;
      if (bytesSinceDisconnect < intervalBytes) return forward();
      bytesSinceDisconnect = 0;
      this.closeAllConnections();
    };
  }

  /** Closes every connection, the socket included, at the next request for `chunkIndex`. */
  disconnectAtChunk(chunkIndex: number, onDisconnect: () => void): void {
    this.handler = (request, forward) => {
      if (request.chunkIndex !== chunkIndex) return forward();
      this.clearFault();
      this.closeAllConnections();
      onDisconnect();
    };
  }

  respondWithStatus(status: number): void {
    this.handler = (_request, _forward, response) => response.writeHead(status).end();
  }

  /** Ends the fault, and forwards the stalled requests that are still open. */
  clearFault(): void {
    this.handler = forwardImmediately;
    this.stalledRequests.splice(0).forEach((forward) => forward());
  }

  handleRequest(request: IncomingMessage, response: ServerResponse, forward: () => void): void {
    const [, chunkIndex] = CHUNK_PATH_PATTERN.exec(request.url ?? '') ?? [];
    if (!chunkIndex) return forward();

    const bodyLength = Number(request.headers['content-length'] ?? 0);
    const chunkRequest = { chunkIndex: Number(chunkIndex), bodyLength };
    this.requests.push(chunkRequest);
    this.handler(chunkRequest, forward, response);
  }
}
