import { clamp, mix } from '../animation/space';
import type { Size } from './camera';
import { channels } from './lighting';

const TRACK = channels(0xddd6fe);
const FILL = channels(0x7c3aed);

/** A ring that fills during a long hold, so that a still figure is not taken for a stalled video. */
export function withHoldTimer(picture: Uint8Array, { width, height }: Size, progress: number): Uint8Array {
  const rgb = Uint8Array.from(picture);
  const radius = Math.round(height * 0.05);
  const halfStroke = radius * 0.2;
  const [centreX, centreY] = [width - radius * 3, Math.round(radius * 2.6)];
  for (let y = -2 * radius; y <= 2 * radius; y++) {
    for (let x = -2 * radius; x <= 2 * radius; x++) {
      const cover = clamp(halfStroke + 0.5 - Math.abs(Math.hypot(x, y) - radius), 0, 1);
      const turned = Math.PI - Math.atan2(x, y);
      const filled = clamp((progress * 2 * Math.PI - turned) * radius, 0, 1);
      const out = ((centreY + y) * width + centreX + x) * 3;
      TRACK.forEach((track, channel) => {
        rgb[out + channel] = mix(rgb[out + channel]!, mix(track, FILL[channel]!, filled), cover);
      });
    }
  }
  return rgb;
}
