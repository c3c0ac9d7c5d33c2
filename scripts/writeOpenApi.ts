import { writeFile } from 'node:fs/promises';
import { openApiDocument } from '../server/openapi';

void writeFile('docs/openapi.json', `${JSON.stringify(openApiDocument(), null, 2)}\n`);
