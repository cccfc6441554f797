/**
 * Writes server/openapi.json from the server's routes, and the app's API client from that file.
 * With `--check`, writes nothing and fails if a file is out of date.
 */
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_PATH = 'src/store/api/generated.ts';
const LIMITS_PATH = 'src/store/api/generatedLimits.ts';
const FILE_HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n`;

interface Schema {
  properties?: Record<string, Schema>;
  anyOf?: Schema[];
  maxLength?: number;
  maxItems?: number;
}

function generateOpenApi(): string {
  return execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.print_openapi'],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
}

async function generateClient(openApiJson: string): Promise<string> {
  // The generator reads only files, and `--check` must not overwrite OPENAPI_PATH.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'potli-openapi-'));
  const schemaFile = join(temporaryDirectory, 'openapi.json');
  try {
    writeFileSync(schemaFile, openApiJson);
    return (await generateEndpoints({
      schemaFile,
      apiFile: './baseApi',
      apiImport: 'baseApi',
      exportName: 'generatedApi',
      encodePathParams: true,
      hooks: { queries: true, lazyQueries: false, mutations: true },
    })) as string;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** A nullable field keeps its limit in a member of `anyOf`. */
function findLimit(field: Schema): number | undefined {
  return (
    field.maxLength ??
    field.maxItems ??
    field.anyOf?.map(findLimit).find(limit => limit !== undefined)
  );
}

function generateLimits(openApiJson: string): string {
  const schemas: Record<string, Schema> =
    JSON.parse(openApiJson).components.schemas;
  const limits: Record<string, Record<string, number>> = {};
  for (const [schemaName, { properties = {} }] of Object.entries(schemas)) {
    for (const [fieldName, field] of Object.entries(properties)) {
      const limit = findLimit(field);
      if (limit !== undefined) {
        limits[schemaName] = { ...limits[schemaName], [fieldName]: limit };
      }
    }
  }
  return `
    /** The \`maxLength\` or \`maxItems\` of each field, by schema name. */
    export const limits = ${JSON.stringify(limits)} as const;`;
}

async function formatSource(source: string, filepath: string): Promise<string> {
  const options = await resolveConfig(filepath);
  return format(FILE_HEADER + source, { ...options, filepath });
}

async function generateApiFiles(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const openApiJson = generateOpenApi();
  const clientSource = await generateClient(openApiJson);
  const contentByPath = {
    [OPENAPI_PATH]: openApiJson,
    [CLIENT_PATH]: await formatSource(clientSource, CLIENT_PATH),
    [LIMITS_PATH]: await formatSource(generateLimits(openApiJson), LIMITS_PATH),
  };

  for (const [path, content] of Object.entries(contentByPath)) {
    if (!values.check) {
      writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is out of date. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

generateApiFiles();
