import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from './openApiDocument.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
