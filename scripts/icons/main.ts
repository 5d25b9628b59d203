import path from 'node:path';

import sharp from 'sharp';

import { ICON_ARTWORK } from './artwork';

const OUTPUT_DIRECTORY = 'assets/icons';

async function writeIcons(): Promise<void> {
  for (const [fileName, svg] of Object.entries(ICON_ARTWORK)) {
    const image = sharp(Buffer.from(svg));
    // The App Store rejects an icon with an alpha channel.
    await (fileName === 'icon.png' ? image.removeAlpha() : image).toFile(
      path.join(OUTPUT_DIRECTORY, fileName),
    );
  }
}

void writeIcons();
