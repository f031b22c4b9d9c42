// Runs gofmt, go vet and staticcheck on the core and on dev/, tests included.
import { execFileSync } from 'node:child_process';
import { BUILD_TAGS, GO_MODULE_DIRECTORIES, runGo } from './toolchain.js';

const STATICCHECK = 'honnef.co/go/tools/cmd/staticcheck@v0.8.2';

const unformattedFiles = execFileSync(
  'gofmt',
  ['-l', ...GO_MODULE_DIRECTORIES],
  { encoding: 'utf8' },
);
if (unformattedFiles !== '') {
  throw new Error(`gofmt would reformat:\n${unformattedFiles}`);
}

for (const directory of GO_MODULE_DIRECTORIES) {
  runGo(directory, ['vet', '-tags', BUILD_TAGS, './...']);
  runGo(directory, ['run', STATICCHECK, '-tags', BUILD_TAGS, './...']);
}
