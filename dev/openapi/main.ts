import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './buildOpenApiDocument';

await writeFile('docs/openapi.json', `${JSON.stringify(buildOpenApiDocument(), null, 1)}\n`);
