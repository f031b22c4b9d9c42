const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const SIGNING_VARIABLES = [
  'WAYFORK_KEYSTORE_PATH',
  'WAYFORK_KEYSTORE_PASSWORD',
  'WAYFORK_KEY_ALIAS',
  'WAYFORK_KEY_PASSWORD',
];

function canRunProgram(program, programArguments, environment = process.env) {
  return (
    spawnSync(program, programArguments, { env: environment }).status === 0
  );
}

function hasEntries(rootDirectory, subdirectory = '') {
  const directory = rootDirectory && path.join(rootDirectory, subdirectory);
  return fs.existsSync(directory ?? '') && fs.readdirSync(directory).length > 0;
}

/**
 * @param {{environment: Object<string, string>, isRelease: boolean}} options
 * @returns {string[]} a description of each thing that the build lacks
 */
function findMissingPrerequisites({ environment, isRelease }) {
  const { ANDROID_HOME, ANDROID_NDK_HOME } = environment;
  const checks = [
    [canRunProgram('go', ['version'], environment), 'Go: no `go` on PATH'],
    [
      canRunProgram('javac', ['-version'], environment),
      'JDK 17: no `javac` on PATH',
    ],
    [
      hasEntries(ANDROID_HOME, 'platforms'),
      'Android SDK: no platform in $ANDROID_HOME/platforms',
    ],
    [
      hasEntries(ANDROID_NDK_HOME) || hasEntries(ANDROID_HOME, 'ndk'),
      'Android NDK: none in $ANDROID_HOME/ndk or at $ANDROID_NDK_HOME',
    ],
    ...SIGNING_VARIABLES.map(name => [
      !isRelease || Boolean(environment[name]),
      `Release signing: ${name} is not set`,
    ]),
  ];
  return checks.filter(([isMet]) => !isMet).map(([, problem]) => problem);
}

module.exports = { SIGNING_VARIABLES, canRunProgram, findMissingPrerequisites };
