// Writes the API types and field limits of the app and the back office from the OpenAPI file.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import generateTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const openApiPath = 'server/openapi.json';
const header = `// Generated from ${openApiPath} by \`npm run generate:api\`. Do not edit.\n\n`;

async function writeModule(filepath: string, source: string): Promise<void> {
  const prettierOptions = await resolveConfig(filepath);
  await writeFile(filepath, await format(header + source, { ...prettierOptions, filepath }));
}

async function generateClient(
  outputDirectory: string,
  includesPath: (apiPath: string) => boolean,
): Promise<void> {
  const document: OpenAPI3 = JSON.parse(await readFile(openApiPath, 'utf8'));
  const paths = Object.entries(document.paths ?? {}).filter(([apiPath]) => includesPath(apiPath));
  // A request property with a default stays optional.
  const types = await generateTypes(
    { ...document, paths: Object.fromEntries(paths) },
    { defaultNonNullable: false },
  );

  await mkdir(outputDirectory, { recursive: true });
  await writeModule(path.join(outputDirectory, 'schema.ts'), astToString(types));
  await writeModule(
    path.join(outputDirectory, 'limits.ts'),
    `export const limits = ${JSON.stringify(document['x-limits'])} as const;`,
  );
}

function isBackofficePath(apiPath: string): boolean {
  return apiPath.startsWith('/backoffice/');
}

void generateClient('src/services/generated', (apiPath) => !isBackofficePath(apiPath));
void generateClient('server/backoffice/src/generated', isBackofficePath);
