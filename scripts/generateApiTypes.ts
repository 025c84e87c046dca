// Generates the app's API types and form constraints from the server's OpenAPI file.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';

import openapiTS, {astToString, COMMENT_HEADER} from 'openapi-typescript';
import {parse} from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const OUTPUT_DIRECTORY = 'src/api/generated';

interface Schema {
  type?: string;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  'x-message'?: string;
}

function generateConstraints(contract: string): string {
  const schemas: Record<string, Schema> = parse(contract).components.schemas;
  const entries = Object.entries(schemas)
    .filter(([, schema]) => schema.type === 'string' && schema['x-message'])
    .map(([name, {minLength, maxLength, pattern, 'x-message': message}]) => [
      name,
      {minLength, maxLength, pattern, message},
    ]);
  const table = JSON.stringify(Object.fromEntries(entries), null, 2);
  return `export const TEXT_CONSTRAINTS = ${table} as const;\n`;
}

async function generateTypes(contract: string): Promise<string> {
  return astToString(
    await openapiTS(contract, {
      rootTypes: true,
      rootTypesNoSchemaPrefix: true,
      defaultNonNullable: false,
    }),
  );
}

async function main(): Promise<void> {
  const contract = readFileSync(CONTRACT_PATH, 'utf8');
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeFileSync(
    `${OUTPUT_DIRECTORY}/index.ts`,
    COMMENT_HEADER + (await generateTypes(contract)),
  );
  writeFileSync(
    `${OUTPUT_DIRECTORY}/constraints.ts`,
    COMMENT_HEADER + generateConstraints(contract),
  );
}

void main();
