import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

import type { MapColors } from '@/domain/map/messages';
import { getRegionInAncestor, MASK_SIZE_PX, type TileAddress } from '@/domain/map/tiles';

import type { TileClient } from './bridge';
import { paintTile } from './paintTile';

export class BasemapLayer extends GridLayer {
  constructor(
    private readonly tileClient: TileClient,
    private readonly colors: MapColors,
  ) {
    // A tile holds 1 MB of pixels, and a pinch would request every zoom that it passes.
    super({ keepBuffer: 1, updateWhenIdle: false, updateWhenZooming: false });
  }

  override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = MASK_SIZE_PX;
    canvas.height = MASK_SIZE_PX;
    this.drawTile(canvas, { z, x, y }).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, address: TileAddress): Promise<void> {
    const tile = await this.tileClient.requestTile(address);
    if (!tile) throw new Error(`The app could not read tile ${JSON.stringify(address)}.`);
    const mask = new Image();
    mask.src = tile.dataUri;
    await mask.decode();
    // Leaflet detaches a tile that leaves the view while it loads.
    if (!canvas.isConnected) return;
    paintTile(canvas, mask, getRegionInAncestor(address, tile.address.z), this.colors);
  }
}
