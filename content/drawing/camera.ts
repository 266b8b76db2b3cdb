import { along, cos, cross, dot, sin, subtract, type Vec } from '../animation/space';

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Size {
  right: Vec;
  up: Vec;
  /** From the scene toward the viewer. */
  back: Vec;
  /** Pixels across and down, and the distance from the viewer. */
  project: (point: Vec) => Vec;
}

const DISTANCE = 650;
const MARGIN = 0.055;

/**
 * A camera that just fits the points. At an azimuth of 0 it faces the figure, and at 90 it sees
 * the figure's right side.
 */
export function cameraFitting(
  points: Vec[],
  azimuth: number,
  elevation: number,
  { width, height }: Size,
): Camera {
  const right: Vec = [cos(azimuth), 0, sin(azimuth)];
  const back: Vec = [-sin(azimuth) * cos(elevation), sin(elevation), cos(azimuth) * cos(elevation)];
  const up = cross(back, right);
  const eye = along([0, 80, 10], back, DISTANCE);
  const view = (point: Vec): Vec => {
    const ray = subtract(point, eye);
    const depth = -dot(ray, back);
    return [dot(ray, right) / depth, -dot(ray, up) / depth, depth];
  };
  const seen = points.map(view);
  const extent = (axis: 0 | 1): { middle: number; span: number } => {
    const low = seen.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = seen.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return { middle: (low + high) / 2, span: high - low };
  };
  const [across, down] = [extent(0), extent(1)];
  const zoom = (1 - 2 * MARGIN) * Math.min(width / across.span, height / down.span);
  const project = (point: Vec): Vec => {
    const [x, y, depth] = view(point);
    return [width / 2 + (x - across.middle) * zoom, height / 2 + (y - down.middle) * zoom, depth];
  };
  return { width, height, right, up, back, project };
}
