import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { getLaunchOptions } from '../scripts/chromium';
import { connectTunnel, getButton, getField } from './support/actions';
import { expect, test } from './support/test';
import { writeQrVideo } from './support/writeQrVideo';

const VIDEO_PATH = path.join(os.tmpdir(), `wayfork-qr-${process.pid}.y4m`);

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
  permissions: ['camera'],
});

test.afterAll(() => fs.rm(VIDEO_PATH, { force: true }));

test('a server scanned from a QR code carries traffic', async ({
  page,
  testbed,
  daemon,
}) => {
  const { link } = testbed.servers['vless-reality'];
  await writeQrVideo(VIDEO_PATH, link);

  await getButton(page, 'Scan QR').click();
  await expect(getField(page, 'Links or server list')).toHaveValue(link);
  await getButton(page, 'Save').click();
  await connectTunnel(page);

  await daemon.fetchSite('https://example.org/');
  expect(await testbed.getCarriers('example.org')).toEqual(['vless-reality']);
});
