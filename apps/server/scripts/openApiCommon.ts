import type { z } from 'zod';

import { httpErrorSchema } from '../src/contract/http.js';

export const SECURITY_SCHEME_NAME = 'accessToken';
export const security = [{ [SECURITY_SCHEME_NAME]: [] }];

export function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrorResponse(description: string) {
  return describeJson(description, httpErrorSchema);
}

export const unavailableResponse = describeErrorResponse('The database is unavailable.');
