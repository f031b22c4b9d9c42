import fs from 'node:fs';
import path from 'node:path';
import { RULE_DATA_DIRECTORY } from '../../scripts/paths';
import {
  BUILD_TIMEOUT_MS,
  expectSuccess,
  runProgram,
} from './support/programs';
import {
  KOTLIN_DIRECTORY,
  MODULE_DIRECTORY,
  findNames,
  getAndroidName,
  readManifest,
  readText,
} from './support/sources';

const filePaths = fs.readdirSync(MODULE_DIRECTORY, { recursive: true });

function readFilesMatching(pattern) {
  return filePaths
    .filter(filePath => pattern.test(filePath))
    .map(filePath => readText(MODULE_DIRECTORY, filePath))
    .join('\n');
}

function listFilterEntries(component, tagName) {
  return component['intent-filter']
    .flatMap(filter => filter[tagName] ?? [])
    .map(getAndroidName);
}

describe("the module's manifest", () => {
  let components;
  const findComponent = name =>
    components.find(component => getAndroidName(component) === name);

  beforeAll(async () => {
    const [{ service, activity, receiver }] = (
      await readManifest(MODULE_DIRECTORY)
    ).application;
    components = [...service, ...activity, ...receiver];
  });

  test('names only classes that exist', () => {
    for (const component of components) {
      const [, subpackage, className] = getAndroidName(component).split('.');

      expect(readFilesMatching(new RegExp(`/${subpackage}/.*kt$`))).toMatch(
        new RegExp(`^class ${className} `, 'm'),
      );
    }
  });

  test('declares the VPN service as Android requires', () => {
    const service = findComponent('.service.TunnelService');

    expect(service.$).toMatchObject({
      'android:permission': 'android.permission.BIND_VPN_SERVICE',
      'android:foregroundServiceType': 'systemExempted',
    });
    expect(listFilterEntries(service, 'action')).toEqual([
      'android.net.VpnService',
    ]);
  });

  test("runs everything but the watchdog in the tunnel's process", () => {
    const otherProcesses = components
      .filter(({ $ }) => $['android:process'] !== ':tunnel')
      .map(({ $ }) => [$['android:name'], $['android:process']]);

    expect(otherProcesses).toEqual([['.service.WatchdogService', ':watchdog']]);
  });

  test('offers other apps only the automation entry points', () => {
    const openComponents = components.filter(
      ({ $ }) => $['android:exported'] !== 'false' && !$['android:permission'],
    );

    expect(openComponents.map(getAndroidName)).toEqual([
      '.control.AutomationActivity',
      '.control.AutomationReceiver',
    ]);
  });

  test.each(['.control.AutomationActivity', '.control.AutomationReceiver'])(
    'sends every command to %s, but not from a web page',
    name => {
      const commands = readText(KOTLIN_DIRECTORY, 'logic/Command.kt');

      expect(listFilterEntries(findComponent(name), 'action')).toEqual(
        findNames(commands, /"(app\.wayfork\.action\.\w+)"/g),
      );
      expect(listFilterEntries(findComponent(name), 'category')).not.toContain(
        'android.intent.category.BROWSABLE',
      );
    },
  );

  test('restarts after a boot and an update', () => {
    expect(
      listFilterEntries(findComponent('.control.RestartReceiver'), 'action'),
    ).toEqual([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]);
  });
});

describe("the module's resources", () => {
  test('are exactly those that Kotlin and XML refer to', () => {
    const definedNames = [
      ...findNames(readFilesMatching(/^res\/values\//), / name="(\w+)"/g),
      ...findNames(filePaths.join('\n'), /^res\/drawable\/(\w+)/gm),
    ];

    expect(
      findNames(
        readFilesMatching(/\.(kt|xml)$/),
        /(?:\bR\.\w+\.|"@\w+\/)(\w+)/g,
      ),
    ).toEqual(definedNames.sort());
  });

  test.each(['zh', 'ru', 'fa'])('translate every string into %s', language => {
    const listStringNames = directory =>
      findNames(
        readText(MODULE_DIRECTORY, 'res', directory, 'strings.xml'),
        /<string name="(\w+)">/g,
      );

    expect(listStringNames(`values-${language}`)).toEqual(
      listStringNames('values'),
    );
  });
});

test(
  'the rule data is built as files in the assets directory that Kotlin extracts',
  () => {
    const [assetsName] = findNames(
      readText(KOTLIN_DIRECTORY, 'service/TunnelService.kt'),
      /RULE_DATA_DIRECTORY = "(.+)"/g,
    );

    expectSuccess(runProgram('npm', ['run', 'build:rule-data']));

    expect(path.resolve(MODULE_DIRECTORY, 'assets', assetsName)).toBe(
      RULE_DATA_DIRECTORY,
    );
    const entries = fs.readdirSync(RULE_DATA_DIRECTORY, {
      withFileTypes: true,
    });
    expect(entries).not.toHaveLength(0);
    expect(entries.filter(entry => !entry.isFile())).toEqual([]);
  },
  BUILD_TIMEOUT_MS,
);
