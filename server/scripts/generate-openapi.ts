import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/modules/index.js';
import { frameSchemas } from '../src/modules/realtime/schemas.js';

const document = createOpenApiDocument(routes, frameSchemas);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
