import type { OpenAPIRegistry, ZodContentObject } from '@asteasolutions/zod-to-openapi';

import {
  attachmentParamsSchema,
  CHUNK_MEDIA_TYPE,
  chunkListSchema,
  chunkParamsSchema,
  MAX_CHUNK_BYTES,
  MIN_CHUNK_BYTES,
} from '../src/contract/attachments.js';
import {
  describeErrorResponse,
  describeJson,
  security,
  unavailableResponse,
} from './openApiCommon.js';

const attachmentRoute = { path: '/v1/attachments/{attachmentId}', security };
const chunkRoute = { path: '/v1/attachments/{attachmentId}/chunks/{chunkIndex}', security };

const content: ZodContentObject = {
  [CHUNK_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } },
};
const chunkBody = {
  description: `${MIN_CHUNK_BYTES} to ${MAX_CHUNK_BYTES} bytes of ciphertext.`,
  content,
};

const errorResponses = {
  400: describeErrorResponse('A parameter or the body is invalid.'),
  401: describeErrorResponse('The token is missing or unknown.'),
  503: unavailableResponse,
};

export function registerAttachmentRoutes(registry: OpenAPIRegistry): void {
  registry.registerPath({
    ...chunkRoute,
    method: 'put',
    operationId: 'uploadChunk',
    summary: "Store a chunk for the device's peer",
    request: { params: chunkParamsSchema, body: { required: true, ...chunkBody } },
    responses: {
      204: { description: 'The chunk is stored.' },
      403: describeErrorResponse("The chunk would exceed the peer's quota."),
      409: describeErrorResponse('The device is not paired, or an envelope names the attachment.'),
      413: describeErrorResponse('The body is too large.'),
      ...errorResponses,
    },
  });
  registry.registerPath({
    ...chunkRoute,
    method: 'get',
    operationId: 'downloadChunk',
    summary: 'Read a chunk that was uploaded for the device',
    request: { params: chunkParamsSchema },
    responses: {
      200: chunkBody,
      404: describeErrorResponse('No such chunk is stored for the device.'),
      ...errorResponses,
    },
  });
  registry.registerPath({
    ...attachmentRoute,
    method: 'get',
    operationId: 'listChunks',
    summary: 'List the chunks that the device has uploaded',
    request: { params: attachmentParamsSchema },
    responses: {
      200: describeJson('Ascending indexes; empty for an unknown id.', chunkListSchema),
      ...errorResponses,
    },
  });
  registry.registerPath({
    ...attachmentRoute,
    method: 'delete',
    operationId: 'deleteAttachment',
    summary: "Cancel one of the device's uploads",
    request: { params: attachmentParamsSchema },
    responses: {
      204: { description: 'The device has no upload with this id any more.' },
      409: describeErrorResponse('An envelope names the attachment.'),
      ...errorResponses,
    },
  });
}
