import { clamp, scale, type Vec } from '../animation/space';
import type { Camera } from './camera';
import { channels, light, type Occluder } from './lighting';
import { Raster } from './raster';
import type { Surface } from './surface';

export const BACKGROUND = 0xf4f4f5;
const SHADOW_SHRINK = 2;
const SHADOW_BLUR = 3;
/** How much of each channel the deepest shadow takes away. */
const SHADOW_DEPTH: Vec = [0.3, 0.32, 0.22];

function blur(values: Float32Array, stride: number): Float32Array {
  const blurred = new Float32Array(values.length);
  const reach = SHADOW_BLUR * stride;
  for (let index = reach; index < values.length - reach; index++) {
    let sum = 0;
    for (let offset = -reach; offset <= reach; offset += stride) sum += values[index + offset]!;
    blurred[index] = sum / (2 * SHADOW_BLUR + 1);
  }
  return blurred;
}

/** Draws surfaces on a floor, as RGB bytes. */
export class Stage {
  private readonly fine: Raster;
  private readonly shadow: Raster;
  private readonly backdrop: Uint8Array;

  /** `floor` is drawn flat, and takes the shadows. */
  constructor(
    private readonly camera: Camera,
    floor: Surface,
  ) {
    const { width, height } = camera;
    this.fine = new Raster({ width: width * 2, height: height * 2 });
    this.shadow = new Raster({ width: width / SHADOW_SHRINK, height: height / SHADOW_SHRINK });
    this.backdrop = Buffer.alloc(width * height * 3, Uint8Array.from(channels(BACKGROUND)));
    this.fine.clear();
    const colour = channels(floor.colour);
    this.fine.fillRings(
      floor.rings.map((ring) => ring.map((point) => ({ at: scale(camera.project(point), 2), colour }))),
      0,
    );
    this.fine.layOver(this.backdrop);
  }

  draw(surfaces: Surface[], occluders: Occluder[]): Uint8Array {
    const { camera, fine } = this;
    const rgb = Uint8Array.from(this.backdrop);
    this.castShadows(surfaces, rgb);
    fine.clear();
    for (const surface of surfaces) {
      const { colours, facing } = light(surface, camera, occluders);
      const rings = surface.rings.map((ring, row) =>
        ring.map((point, side) => ({ at: scale(camera.project(point), 2), colour: colours[row]![side]! })),
      );
      fine.fillRings(rings, facing);
    }
    fine.layOver(rgb);
    return rgb;
  }

  /** Shadows fall straight down and fade with height, which shows whether a foot touches the floor. */
  private castShadows(surfaces: Surface[], rgb: Uint8Array): void {
    const { camera, shadow } = this;
    shadow.clear();
    for (const { rings } of surfaces) {
      const flattened = rings.map((ring) =>
        ring.map(([x, y, z]) => {
          const [across, down] = scale(camera.project([x, 0, z]), 1 / SHADOW_SHRINK);
          const strength = 70 * clamp(1 - y / 190, 0, 1) + 185 * Math.exp(-Math.max(0, y) / 10);
          return { at: [across, down, y] as Vec, colour: [strength, 0, 0] as Vec };
        }),
      );
      shadow.fillRings(flattened, 0);
    }
    const sharp = new Float32Array(shadow.pixels.length);
    for (let index = 0; index < sharp.length; index++) sharp[index] = (shadow.pixels[index]! & 255) / 255;
    const soft = blur(blur(sharp, 1), shadow.width);
    for (let y = 0; y < camera.height; y++) {
      const row = Math.floor(y / SHADOW_SHRINK) * shadow.width;
      for (let x = 0; x < camera.width; x++) {
        const strength = soft[row + Math.floor(x / SHADOW_SHRINK)]!;
        if (strength === 0) continue;
        const out = (y * camera.width + x) * 3;
        for (let channel = 0; channel < 3; channel++)
          rgb[out + channel] = Math.round(rgb[out + channel]! * (1 - strength * SHADOW_DEPTH[channel]!));
      }
    }
  }
}
