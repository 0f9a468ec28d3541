import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import type { MapHandlers, TileLayer } from '../../src/platform/map';
import type { Tile } from '../../src/utils/mercator';

/** Draws each tile from its own image or, failing that, from a part of its nearest ancestor's. */
export class FallbackTileLayer extends GridLayer {
  private readonly layer: TileLayer;
  private readonly loadTile: MapHandlers['loadTile'];

  constructor(layer: TileLayer, zIndex: number, loadTile: MapHandlers['loadTile']) {
    super({ minZoom: layer.minZoom, maxZoom: layer.maxZoom, zIndex, updateWhenZooming: false });
    this.layer = layer;
    this.loadTile = loadTile;
  }

  protected override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const element = document.createElement('div');
    void this.paintTile(element, { z, x, y }).then(() => done(undefined, element));
    return element;
  }

  private async paintTile(element: HTMLElement, tile: Tile): Promise<void> {
    const { id, minZoom, maxNativeZoom } = this.layer;
    const tileSize = this.getTileSize().x;
    for (let z = Math.min(tile.z, maxNativeZoom); z >= minZoom; z -= 1) {
      const scale = 2 ** (tile.z - z);
      const ancestor = { z, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale) };
      const image = await this.loadTile(id, ancestor);
      if (image === undefined) continue;
      element.style.backgroundImage = `url(data:image/png;base64,${image})`;
      element.style.backgroundSize = `${scale * tileSize}px`;
      element.style.backgroundPositionX = `${-(tile.x % scale) * tileSize}px`;
      element.style.backgroundPositionY = `${-(tile.y % scale) * tileSize}px`;
      return;
    }
  }
}
