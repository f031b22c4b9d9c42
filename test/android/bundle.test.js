import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { BUILD_TIMEOUT_MS, expectSuccess, runExpo } from './support/programs';
import { readText } from './support/sources';

describe('the Android bundle', () => {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'wayfork-export-'),
  );
  let projectSources;

  beforeAll(() => {
    expectSuccess(
      runExpo([
        'export',
        '--platform=android',
        '--source-maps',
        `--output-dir=${outputDirectory}`,
        // Hermes has no compiler for Linux on Arm.
        ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
      ]),
    );
    const sourceMapPath = fs
      .readdirSync(outputDirectory, { recursive: true })
      .find(filePath => filePath.endsWith('.map'));
    const { sources } = JSON.parse(readText(outputDirectory, sourceMapPath));
    projectSources = sources.filter(source => !source.includes('node_modules'));
  }, BUILD_TIMEOUT_MS);

  afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

  test('holds the native tunnel module', () => {
    expect(projectSources).toContain('/modules/tunnel/index.js');
  });

  test('holds nothing of dev/', () => {
    expect(projectSources.filter(source => /(^|\/)dev\//.test(source))).toEqual(
      [],
    );
  });
});
