import { runProgram } from './support/programs';

function runBuildScript(...flags) {
  return runProgram(process.execPath, ['scripts/android/build.mjs', ...flags], {
    env: {
      PATH: '',
      ANDROID_HOME: '',
      ANDROID_NDK_HOME: '',
      WAYFORK_KEY_ALIAS: '',
    },
  });
}

test('the Android build names every missing tool and fails', () => {
  const { status, output } = runBuildScript();

  expect(status).toBe(1);
  expect(output.match(/(?<=^ {2})[^:]+/gm)).toEqual([
    'Go',
    'JDK 17',
    'Android SDK',
    'Android NDK',
  ]);
});

test('a release build also names a missing signing variable', () => {
  expect(runBuildScript('--release').output).toContain('WAYFORK_KEY_ALIAS');
});
