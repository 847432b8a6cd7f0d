import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildOpenApiDocument } from './document';

writeFileSync(
  path.join(__dirname, '../../../docs/openapi.json'),
  JSON.stringify(buildOpenApiDocument()),
);
