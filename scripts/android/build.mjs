// Builds the core's AAR, then installs a development build on a connected
// phone, or with --release builds a signed APK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { BUILD_TAGS, runGo } from '../go/toolchain.js';
import { BUILD_DIRECTORY, CORE_DIRECTORY, ROOT_DIRECTORY } from '../paths.js';
import { findMissingPrerequisites } from './prerequisites.js';
import {
  ARCHITECTURES,
  BINDING_PACKAGE,
  JAVA_PACKAGE_PREFIX,
  MIN_SDK_VERSION,
} from './targets.js';

const AAR_PATH = path.join(CORE_DIRECTORY, '../android/libs/core.aar');
const APK_PATH = 'android/app/build/outputs/apk/release/app-release.apk';
// Phones with 16 KB pages refuse a library that is aligned for 4 KB.
const LINKER_FLAGS = '-s -w -extldflags=-Wl,-z,max-page-size=16384';

function runProgram(program, programArguments, directory = ROOT_DIRECTORY) {
  execFileSync(program, programArguments, { cwd: directory, stdio: 'inherit' });
}

function buildCoreLibrary() {
  // gomobile looks for gobind on PATH, and both must have go.mod's version.
  const toolDirectory = path.join(BUILD_DIRECTORY, 'gomobile');
  runGo(CORE_DIRECTORY, ['install', 'golang.org/x/mobile/cmd/gobind'], {
    GOBIN: toolDirectory,
  });
  const targets = ARCHITECTURES.map(
    ({ goArchitecture }) => `android/${goArchitecture}`,
  );
  fs.mkdirSync(path.dirname(AAR_PATH), { recursive: true });
  runGo(
    CORE_DIRECTORY,
    [
      'tool',
      'gomobile',
      'bind',
      `-target=${targets.join(',')}`,
      `-androidapi=${MIN_SDK_VERSION}`,
      `-javapkg=${JAVA_PACKAGE_PREFIX}`,
      `-tags=${BUILD_TAGS}`,
      `-ldflags=${LINKER_FLAGS}`,
      '-trimpath',
      `-o=${AAR_PATH}`,
      BINDING_PACKAGE,
    ],
    { PATH: [toolDirectory, process.env.PATH].join(path.delimiter) },
  );
}

function buildApp() {
  const { values } = parseArgs({ options: { release: { type: 'boolean' } } });
  const missing = findMissingPrerequisites({
    environment: process.env,
    isRelease: values.release,
  });
  if (missing.length > 0) {
    const heading = 'The Android build needs these first (docs/android.md):';
    throw new Error([heading, ...missing].join('\n  '));
  }

  runProgram('npm', ['run', 'build:rule-data']);
  buildCoreLibrary();
  runProgram('npx', ['expo', 'prebuild', '-p', 'android', '--no-install']);
  if (values.release) {
    const projectDirectory = path.join(ROOT_DIRECTORY, 'android');
    runProgram('./gradlew', [':app:assembleRelease'], projectDirectory);
    console.log(`Built ${APK_PATH}`);
  } else {
    runProgram('npx', ['expo', 'run:android']);
  }
}

try {
  buildApp();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
