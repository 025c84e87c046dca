// `npm run dev`: runs the dev server, Metro and the browser preview until one exits or Ctrl-C.
import {existsSync} from 'node:fs';

import concurrently from 'concurrently';

import {
  buildDevServer,
  DEV_SERVER_PATH,
  parseServerUrl,
  SERVER_DIRECTORY,
} from './devServerProcess';

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} is "${value}"; expected 1 to 65535`);
  }
  return port;
}

async function startProcesses() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const serverPort = readPort('SERVER_PORT', 8080);
  const metroPort = readPort('METRO_PORT', 8081);
  const previewPort = readPort('PREVIEW_PORT', 3000);
  const serverUrl = `http://127.0.0.1:${serverPort}`;

  console.log('Building the dev server…');
  await buildDevServer();

  const {commands, result} = concurrently(
    [
      {
        name: 'server',
        command: `"${DEV_SERVER_PATH}" --port ${serverPort}`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${metroPort}`,
      },
      {
        name: 'preview',
        command: [
          'webpack serve --config dev/preview/webpack.config.js',
          `--port ${previewPort} --env serverUrl=${serverUrl}`,
          // The live-reload socket must use the page's host name to pass the origin check.
          '--client-web-socket-url auto://0.0.0.0:0/ws',
        ].join(' '),
      },
    ],
    {killOthersOn: ['success', 'failure'], prefixColors: ['auto']},
  );
  commands[0]!.stdout.subscribe(output => {
    if (parseServerUrl(String(output))) {
      console.log(`
  Preview  http://localhost:${previewPort}  (the first load waits for the build)
  API      ${serverUrl}
  Metro    http://localhost:${metroPort}
`);
    }
  });
  // The failed command has printed its own reason.
  await result.catch(() => (process.exitCode = 1));
}

startProcesses().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
