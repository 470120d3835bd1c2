import { assertSuccess, createHttpClient, sendRequest, type HttpClient } from './httpClient';

/** Long enough for six chunks in parallel at 100 kbit/s. */
const CHUNK_TIMEOUT_MS = 150_000;

/** The relay's attachment routes. Each method rejects on a network failure or an error status. */
export class AttachmentApi {
  private readonly client: HttpClient;

  constructor(relayUrl: string, accessToken: string) {
    this.client = createHttpClient(relayUrl, accessToken, CHUNK_TIMEOUT_MS);
  }

  async listChunks(attachmentId: string, signal: AbortSignal): Promise<number[]> {
    const { response, data } = await this.client.GET('/v1/attachments/{attachmentId}', {
      params: { path: { attachmentId } },
      signal,
    });
    assertSuccess(response);
    return data?.chunkIndexes ?? [];
  }

  async uploadChunk(
    attachmentId: string,
    chunkIndex: number,
    ciphertext: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    const { response } = await this.client.PUT(
      '/v1/attachments/{attachmentId}/chunks/{chunkIndex}',
      {
        params: { path: { attachmentId, chunkIndex } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // OpenAPI types a binary body as a string, so `fetch` supplies the bytes.
        body: '',
        bodySerializer: () => undefined,
        fetch: (request) => sendRequest(request, CHUNK_TIMEOUT_MS, ciphertext),
        signal,
      },
    );
    assertSuccess(response);
  }

  async downloadChunk(
    attachmentId: string,
    chunkIndex: number,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const { response, data } = await this.client.GET(
      '/v1/attachments/{attachmentId}/chunks/{chunkIndex}',
      {
        params: { path: { attachmentId, chunkIndex } },
        parseAs: 'arrayBuffer',
        signal,
      },
    );
    assertSuccess(response);
    return new Uint8Array(data ?? new ArrayBuffer(0));
  }

  async deleteAttachment(attachmentId: string, signal: AbortSignal): Promise<void> {
    const { response } = await this.client.DELETE('/v1/attachments/{attachmentId}', {
      params: { path: { attachmentId } },
      signal,
    });
    assertSuccess(response);
  }
}
