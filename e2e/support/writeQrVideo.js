import fs from 'node:fs/promises';
import QRCode from 'qrcode';

const FRAME_SIZE = 720;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame YUV4MPEG2 video of a QR code, for Chromium's fake camera. */
export async function writeQrVideo(filePath, text) {
  const { modules } = QRCode.create(text);
  const moduleSize = Math.floor((FRAME_SIZE * 0.7) / modules.size);
  const codeSize = moduleSize * modules.size;
  const margin = Math.floor((FRAME_SIZE - codeSize) / 2);
  const luma = Buffer.alloc(FRAME_SIZE ** 2, WHITE_LUMA);
  for (let y = 0; y < codeSize; y += 1) {
    for (let x = 0; x < codeSize; x += 1) {
      if (modules.get(Math.floor(y / moduleSize), Math.floor(x / moduleSize))) {
        luma[(margin + y) * FRAME_SIZE + margin + x] = BLACK_LUMA;
      }
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA);
  await fs.writeFile(filePath, [header, luma, chroma]);
}
