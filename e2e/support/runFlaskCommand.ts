import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_ENVIRONMENT } from './environment';

/** Runs an operator's command against the end-to-end database, and returns its standard output. */
export async function runFlaskCommand(...commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['run', 'flask', '--app', 'dev.wsgi', ...commandArguments],
    { cwd: 'server', env: { ...process.env, ...SERVER_ENVIRONMENT } },
  );
  return stdout;
}
