import type { Vec } from '../animation/space';
import type { Size } from './camera';

export interface Vertex {
  /** Pixels across and down, and depth. */
  at: Vec;
  /** Red, green and blue, from 0 to 255. */
  colour: Vec;
}

/** A picture with a depth buffer, so that the nearest triangle wins each pixel. */
export class Raster {
  readonly width: number;
  readonly height: number;
  /** As 0x01BBGGRR, or 0 where nothing is drawn. */
  readonly pixels: Uint32Array;
  private readonly depths: Float32Array;

  constructor({ width, height }: Size) {
    this.width = width;
    this.height = height;
    this.pixels = new Uint32Array(width * height);
    this.depths = new Float32Array(width * height);
  }

  clear(): void {
    this.pixels.fill(0);
    this.depths.fill(Infinity);
  }

  /** Fills the skin between rings. `facing` is the winding that faces the viewer, or 0 to draw both. */
  fillRings(rings: Vertex[][], facing: number): void {
    for (let row = 1; row < rings.length; row++) {
      const [above, below] = [rings[row - 1]!, rings[row]!];
      for (let side = 0; side < above.length; side++) {
        const next = (side + 1) % above.length;
        this.fillTriangle(above[side]!, above[next]!, below[next]!, facing);
        this.fillTriangle(above[side]!, below[next]!, below[side]!, facing);
      }
    }
  }

  private fillTriangle(a: Vertex, b: Vertex, c: Vertex, facing: number): void {
    const { width, pixels, depths } = this;
    const ax = a.at[0],
      ay = a.at[1];
    const bx = b.at[0] - ax,
      by = b.at[1] - ay;
    const cx = c.at[0] - ax,
      cy = c.at[1] - ay;
    const area = bx * cy - by * cx;
    if (Math.abs(area) < 1e-9 || area * facing > 0) return;
    const left = Math.max(0, Math.ceil(ax + Math.min(0, bx, cx)));
    const right = Math.min(width - 1, Math.floor(ax + Math.max(0, bx, cx)));
    const top = Math.max(0, Math.ceil(ay + Math.min(0, by, cy)));
    const bottom = Math.min(this.height - 1, Math.floor(ay + Math.max(0, by, cy)));
    const perArea = 1 / area;
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const wb = ((x - ax) * cy - (y - ay) * cx) * perArea;
        const wc = ((y - ay) * bx - (x - ax) * by) * perArea;
        const wa = 1 - wb - wc;
        if (wa < -1e-9 || wb < -1e-9 || wc < -1e-9) continue;
        const index = y * width + x;
        const depth = wa * a.at[2] + wb * b.at[2] + wc * c.at[2];
        if (depth >= depths[index]!) continue;
        depths[index] = depth;
        const red = wa * a.colour[0] + wb * b.colour[0] + wc * c.colour[0];
        const green = wa * a.colour[1] + wb * b.colour[1] + wc * c.colour[1];
        const blue = wa * a.colour[2] + wb * b.colour[2] + wc * c.colour[2];
        pixels[index] = 0x1000000 | (blue << 16) | (green << 8) | red;
      }
    }
  }

  /** Shrinks this picture to half its size, which smooths its edges, and lays it over RGB bytes. */
  layOver(rgb: Uint8Array): void {
    const { width, height, pixels } = this;
    for (let y = 0, out = 0; y < height; y += 2) {
      for (let index = y * width, end = index + width; index < end; index += 2, out += 3) {
        const a = pixels[index]!,
          b = pixels[index + 1]!,
          c = pixels[index + width]!,
          d = pixels[index + width + 1]!;
        const bare = 4 - ((a >> 24) + (b >> 24) + (c >> 24) + (d >> 24));
        if (bare === 4) continue;
        for (let channel = 0, shift = 0; channel < 3; channel++, shift += 8) {
          const sum =
            ((a >> shift) & 255) + ((b >> shift) & 255) + ((c >> shift) & 255) + ((d >> shift) & 255);
          rgb[out + channel] = (sum + bare * rgb[out + channel]! + 2) >> 2;
        }
      }
    }
  }
}
