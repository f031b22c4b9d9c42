const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { CORE_DIRECTORY, DEV_DIRECTORY } = require('../paths');

const GO_MODULE_DIRECTORIES = [CORE_DIRECTORY, DEV_DIRECTORY];

const BUILD_TAGS = fs
  .readFileSync(path.join(CORE_DIRECTORY, 'build-tags.txt'), 'utf8')
  .trim();

// These packages do pointer arithmetic that -race's checkptr mode rejects.
const RACE_FLAGS = [
  '-race',
  '-gcflags=github.com/sagernet/sing-vmess/...=-d=checkptr=0',
  '-gcflags=github.com/sagernet/sing-box/common/tls=-d=checkptr=0',
  '-gcflags=github.com/xtls/xray-core/proxy/vless/...=-d=checkptr=0',
];

function isGoInstalled() {
  return spawnSync('go', ['version']).status === 0;
}

/** Runs `go` in `directory` with inherited output, and throws if it fails. */
function runGo(directory, goArguments, environment = {}) {
  const { status } = spawnSync('go', goArguments, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(
      `"go ${goArguments.join(' ')}" exited with status ${status} in ${directory}`,
    );
  }
}

module.exports = {
  GO_MODULE_DIRECTORIES,
  BUILD_TAGS,
  RACE_FLAGS,
  isGoInstalled,
  runGo,
};
