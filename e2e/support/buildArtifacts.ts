import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {buildDevServer, ROOT_DIRECTORY} from '../../dev/devServerProcess';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

async function buildPreview() {
  const {status} = spawnSync(
    'npx webpack build --config dev/preview/webpack.config.js',
    {cwd: ROOT_DIRECTORY, shell: true, stdio: 'inherit'},
  );
  if (status !== 0) {
    throw new Error(`webpack exited with status ${status}`);
  }
}

/** Both builds are incremental. */
export default async function buildArtifacts() {
  await Promise.all([buildDevServer(), buildPreview()]);
}
