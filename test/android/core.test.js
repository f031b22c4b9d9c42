import { BUILD_TAGS } from '../../scripts/go/toolchain';
import { CORE_DIRECTORY } from '../../scripts/paths';
import {
  BUILD_TIMEOUT_MS,
  expectSuccess,
  runProgram,
  selectDescribe,
} from './support/programs';

jest.setTimeout(BUILD_TIMEOUT_MS);

selectDescribe(['go'])('the core', () => {
  test('passes go vet for android/arm64', () => {
    const result = runProgram('go', ['vet', `-tags=${BUILD_TAGS}`, './...'], {
      cwd: CORE_DIRECTORY,
      env: { GOOS: 'android', GOARCH: 'arm64', CGO_ENABLED: '0' },
    });

    expectSuccess(result);
  });
});
