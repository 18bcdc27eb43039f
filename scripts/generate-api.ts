// Writes the app's API types and field limits from the server's OpenAPI file.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import generateTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const openApiPath = 'server/openapi.json';
const outputDirectory = 'src/services/generated';
const header = `// Generated from ${openApiPath} by \`npm run generate:api\`. Do not edit.\n\n`;

async function writeModule(fileName: string, source: string): Promise<void> {
  const filepath = path.join(outputDirectory, fileName);
  const prettierOptions = await resolveConfig(filepath);
  await writeFile(filepath, await format(header + source, { ...prettierOptions, filepath }));
}

async function generateApi(): Promise<void> {
  const document: OpenAPI3 = JSON.parse(await readFile(openApiPath, 'utf8'));
  // A request property with a default stays optional.
  const types = await generateTypes(document, { defaultNonNullable: false });

  await mkdir(outputDirectory, { recursive: true });
  await writeModule('schema.ts', astToString(types));
  await writeModule(
    'limits.ts',
    `export const limits = ${JSON.stringify(document['x-limits'])} as const;`,
  );
}

void generateApi();
