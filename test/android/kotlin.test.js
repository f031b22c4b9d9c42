import fs from 'node:fs';
import path from 'node:path';
import {
  BINDING_PACKAGE,
  JAVA_PACKAGE_PREFIX,
} from '../../scripts/android/targets';
import { BUILD_TAGS } from '../../scripts/go/toolchain';
import { BUILD_DIRECTORY, CORE_DIRECTORY } from '../../scripts/paths';
import {
  BUILD_TIMEOUT_MS,
  expectSuccess,
  runProgram,
  selectDescribe,
} from './support/programs';
import { KOTLIN_DIRECTORY, findNames, readText } from './support/sources';

jest.setTimeout(BUILD_TIMEOUT_MS);

const BINDINGS_DIRECTORY = path.join(BUILD_DIRECTORY, 'bindings');
const JAVA_DIRECTORY = `${BINDINGS_DIRECTORY}/java/app/wayfork/core/mobile`;
const JAVA_TYPES = { Int: 'int', Boolean: 'boolean', String: 'String' };

function generateBindings() {
  fs.rmSync(BINDINGS_DIRECTORY, { recursive: true, force: true });
  const flags = [
    '-lang=java',
    `-javapkg=${JAVA_PACKAGE_PREFIX}`,
    `-tags=${BUILD_TAGS}`,
    `-outdir=${BINDINGS_DIRECTORY}`,
  ];
  expectSuccess(
    runProgram('go', ['tool', 'gobind', ...flags, BINDING_PACKAGE], {
      cwd: CORE_DIRECTORY,
    }),
  );
  // One unused method of gobind's runtime takes an Android type.
  const runtimePath = path.join(BINDINGS_DIRECTORY, 'java/go/Seq.java');
  const portableRuntime = readText(runtimePath)
    .replace('import android.content.Context;', '')
    .replace(/public static void setContext\(Context [^}]+\}/, '');
  fs.writeFileSync(runtimePath, portableRuntime);
}

function runMaven(goal) {
  return runProgram('mvn', ['--batch-mode', '--quiet', goal], {
    cwd: 'test/android/kotlin',
  });
}

/** Returns signatures such as `int openDevice(String)`. */
function listJavaSignatures(source) {
  return findNames(source, /public (\w+ \w+\([^)]*\))/g)
    .map(signature => signature.replace(/ \w+(?=[,)])/g, ''))
    .sort();
}

function listKotlinOverridesAsJava(source) {
  const overrides = source.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g,
  );
  return Array.from(overrides, ([, name, parameters, returnType]) => {
    const types = Array.from(
      parameters.matchAll(/: (\w+)/g),
      ([, type]) => JAVA_TYPES[type],
    );
    return `${returnType ? JAVA_TYPES[returnType] : 'void'} ${name}(${types.join(', ')})`;
  }).sort();
}

selectDescribe(['go'])("gobind's Java", () => {
  beforeAll(generateBindings);

  test.each(['Core', 'Host', 'Mobile'])('skips no member of %s', className => {
    expect(readText(JAVA_DIRECTORY, `${className}.java`)).not.toMatch(
      /\/\/ skipped/,
    );
  });

  test('declares the Host that the Android code implements', () => {
    const kotlin = readText(KOTLIN_DIRECTORY, 'service/AndroidHost.kt');

    expect(listKotlinOverridesAsJava(kotlin)).toEqual(
      listJavaSignatures(readText(JAVA_DIRECTORY, 'Host.java')),
    );
  });

  test('declares the static members that the Android code uses', () => {
    const java = readText(JAVA_DIRECTORY, 'Mobile.java');

    expect(java).toMatch(/static final int NoPermission =/);
    expect(java).toMatch(/Core openCore\(Host \w+(, String \w+){3}\)/);
  });

  selectDescribe(['javac', 'mvn'])('with the Android-free Kotlin', () => {
    test('compiles and passes its tests', () => {
      // Maven would keep the classes of deleted sources.
      fs.rmSync('test/android/kotlin/target', { recursive: true, force: true });

      expectSuccess(runMaven('test'));
    });
  });
});

selectDescribe(['javac', 'mvn'])('all Kotlin', () => {
  test('passes ktlint', () => {
    expectSuccess(runMaven('ktlint:check'));
  });
});
