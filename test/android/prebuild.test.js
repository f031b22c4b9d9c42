import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';
import { SIGNING_VARIABLES } from '../../scripts/android/prerequisites';
import IMPORT_LINK_SCHEMES from '../../src/formats/importLinkSchemes.json';
import { PROTOCOLS } from '../../src/formats/protocols';
import {
  BUILD_TIMEOUT_MS,
  expectSuccess,
  runExpo,
  runProgram,
} from './support/programs';
import {
  MODULE_DIRECTORY,
  findNames,
  getAndroidName,
  readManifest,
  readText,
} from './support/sources';

const projectDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'wayfork-prebuild-'),
);
const appDirectory = path.join(projectDirectory, 'android/app');
let manifest;
let application;
let linkedProjects;

/** Prebuild edits package.json and replaces android/, so it runs on a copy. */
function prebuildCopy() {
  for (const name of ['package.json', 'app.config.js']) {
    fs.copyFileSync(name, path.join(projectDirectory, name));
  }
  for (const name of ['node_modules', 'plugins', 'scripts', 'src']) {
    fs.symlinkSync(path.resolve(name), path.join(projectDirectory, name));
  }
  expectSuccess(
    runExpo(['prebuild', '-p', 'android', '--no-install'], projectDirectory),
  );
}

function listLinkedProjects() {
  const result = runProgram(process.execPath, [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform=android',
    '--json',
  ]);
  expectSuccess(result);
  return JSON.parse(result.stdout).modules.flatMap(
    ({ projects = [] }) => projects,
  );
}

function isRemoved(element) {
  return element.$['tools:node'] === 'remove';
}

beforeAll(async () => {
  prebuildCopy();
  manifest = await readManifest(path.join(appDirectory, 'src/main'));
  [application] = manifest.application;
  linkedProjects = listLinkedProjects();
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

describe("the app's manifest", () => {
  test('leaves only the needed permissions of all Expo modules', async () => {
    const moduleManifests = await Promise.all(
      linkedProjects
        .map(({ sourceDir }) => path.join(sourceDir, 'src/main'))
        .filter(directory => fs.existsSync(`${directory}/AndroidManifest.xml`))
        .map(readManifest),
    );
    const permissions = [manifest, ...moduleManifests].flatMap(
      source => source['uses-permission'] ?? [],
    );
    const blockedNames = permissions.filter(isRemoved).map(getAndroidName);
    const names = permissions
      .map(getAndroidName)
      .filter(name => !blockedNames.includes(name));

    expect([...new Set(names)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test("turns off the libraries' reporting", () => {
    const removedNames = [
      ...manifest['uses-permission'],
      ...application.service,
    ]
      .filter(isRemoved)
      .map(getAndroidName);

    expect(removedNames).toEqual(
      expect.arrayContaining([
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      ]),
    );
    expect(application['meta-data'].map(({ $ }) => $)).toContainEqual({
      'android:name': 'firebase_messaging_auto_init_enabled',
      'android:value': 'false',
    });
  });

  test('allows neither system backup nor device transfer', () => {
    const rulesName = application.$['android:dataExtractionRules'].slice(1);

    expect(application.$['android:allowBackup']).toBe('false');
    expect(readText(MODULE_DIRECTORY, `res/${rulesName}.xml`)).toMatch(
      /<device-transfer>\s+<exclude domain="root"/,
    );
  });

  test('allows right-to-left layouts and http:// subscriptions', () => {
    expect(application.$).toMatchObject({
      'android:supportsRtl': 'true',
      'android:usesCleartextTraffic': 'true',
    });
  });

  test('opens every link that the app reads, except web links', () => {
    const expectedSchemes = Object.values(PROTOCOLS)
      .flatMap(protocol => protocol.link.schemes)
      .filter(scheme => !['http', 'https'].includes(scheme))
      .concat(IMPORT_LINK_SCHEMES);

    const schemes = application.activity[0]['intent-filter']
      .flatMap(filter => filter.data ?? [])
      .map(data => data.$['android:scheme']);

    expect(schemes.sort()).toEqual(expectedSchemes.sort());
  });
});

describe('the generated project', () => {
  test("has the package name, package.json's version and minSdk 29", () => {
    const buildScript = readText(appDirectory, 'build.gradle');

    expect(buildScript).toContain("applicationId 'app.wayfork'");
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
    expect(readText(appDirectory, '../gradle.properties')).toContain(
      'android.minSdkVersion=29',
    );
  });

  test('signs a release with the variables that the build script checks', () => {
    const buildScript = readText(appDirectory, 'build.gradle');

    expect(findNames(buildScript, /getenv\('(WAYFORK_\w+)'\)/g)).toEqual(
      [...SIGNING_VARIABLES].sort(),
    );
    expect(buildScript.match(/signingConfigs\.\w+/g).at(-1)).toBe(
      'signingConfigs.release',
    );
  });

  test.each(['onCreate', 'onConfigurationChanged'])(
    "skips React Native's %s outside the UI process",
    methodName => {
      const statements = readText(
        appDirectory,
        'src/main/java/app/wayfork/MainApplication.kt',
      )
        .split(`override fun ${methodName}(`)[1]
        .split('\n')
        .map(line => line.trim())
        .filter(line => !line.startsWith('//'));

      expect(statements[2]).toBe(
        'if (Application.getProcessName() != packageName) return',
      );
    },
  );
});

describe('autolinking', () => {
  test('finds the tunnel module and its activity listener', () => {
    expect(linkedProjects.find(({ name }) => name === 'tunnel')).toMatchObject({
      modules: [{ classifier: 'app.wayfork.tunnel.bridge.TunnelModule' }],
      packages: ['app.wayfork.tunnel.bridge.LaunchLinkPackage'],
    });
  });

  test("links the core's AAR under the name that Gradle depends on", () => {
    const { aarProjects, sourceDir } = linkedProjects.find(
      ({ name }) => name === 'tunnel',
    );

    expect(readText(sourceDir, 'build.gradle')).toContain(
      `project(':${aarProjects[0].name}')`,
    );
  });
});
