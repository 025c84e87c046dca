// `npm run test:data -- DIRECTORY`: the tests on real roads, police exports and recordings.
import {findGoPackages} from './findGoPackages';
import {resolveDataDirectory} from './resolveDataDirectory';
import {runCommand} from './runCommand';

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run test:data -- DIRECTORY');
  process.exit(2);
}
const environment = {DATA_DIRECTORY: resolveDataDirectory(directory)};

// -p and -parallel keep the connection count below PostgreSQL's default limit of 100.
runCommand(
  'go',
  [
    ...'-C server test -tags realdata -run ^TestRealData -count 1 -p 2 -parallel 3 -timeout 30m'.split(
      ' ',
    ),
    ...findGoPackages(/^func TestRealData/m),
  ],
  environment,
);
runCommand(
  process.execPath,
  [require.resolve('jest/bin/jest'), '\\.realdata\\.test\\.'],
  environment,
);
