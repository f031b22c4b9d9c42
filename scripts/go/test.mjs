// Runs the Go tests of the core and of dev/ under the race detector.
import { execFileSync } from 'node:child_process';
import { DEV_DIRECTORY } from '../paths.js';
import {
  BUILD_TAGS,
  GO_MODULE_DIRECTORIES,
  RACE_FLAGS,
  runGo,
} from './toolchain.js';

execFileSync('node', ['scripts/rule-data/build.mjs'], { stdio: 'inherit' });

for (const directory of GO_MODULE_DIRECTORIES) {
  runGo(directory, [
    'test',
    '-tags',
    BUILD_TAGS,
    ...RACE_FLAGS,
    '-timeout=20m',
    './...',
  ]);
}

// Some transports race inside their engines, so the run above leaves them out.
runGo(DEV_DIRECTORY, [
  'test',
  '-tags',
  BUILD_TAGS,
  '-timeout=20m',
  './coretest/targets',
]);
