import { CHANNEL_COUNT, type Frame } from '../../media/decodeFrames';

export interface Point {
  x: number;
  y: number;
}

/** A rotated square in a frame, in pixels. */
export interface Region {
  center: Point;
  size: number;
  /** The clockwise angle from the frame's x axis to the region's. */
  angleRad: number;
  isMirrored?: boolean;
}

const MAX_CHANNEL_VALUE = 255;

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMidpoint(from: Point, to: Point): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

export function getAngleRad(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The offset of `point` from `origin`, along axes that are rotated clockwise by `angleRad`. */
export function getOffsetAlongAxes(origin: Point, point: Point, angleRad: number): Point {
  const distance = getDistance(origin, point);
  const relativeAngleRad = getAngleRad(origin, point) - angleRad;
  return { x: distance * Math.cos(relativeAngleRad), y: distance * Math.sin(relativeAngleRad) };
}

export function getFrameCenter(frame: Frame): Point {
  return { x: frame.width / 2, y: frame.height / 2 };
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Maps `point` from a crop of `region` with `cropSize` pixels a side to the frame. */
export function mapToFrame(point: Point, region: Region, cropSize: number): Point {
  const x = (point.x / cropSize - 0.5) * region.size * (region.isMirrored ? -1 : 1);
  const y = (point.y / cropSize - 0.5) * region.size;
  const cos = Math.cos(region.angleRad);
  const sin = Math.sin(region.angleRad);
  return { x: region.center.x + x * cos - y * sin, y: region.center.y + x * sin + y * cos };
}

/** Resamples `region` bilinearly to RGB values from 0 to 1. The frame's edge pixels extend outward. */
export function cropRegion(frame: Frame, region: Region, cropSize: number): Float32Array {
  const { pixels, width, height } = frame;
  const origin = mapToFrame({ x: 0.5, y: 0.5 }, region, cropSize);
  const nextColumn = mapToFrame({ x: 1.5, y: 0.5 }, region, cropSize);
  const nextRow = mapToFrame({ x: 0.5, y: 1.5 }, region, cropSize);
  const rowStride = width * CHANNEL_COUNT;
  const crop = new Float32Array(cropSize * cropSize * CHANNEL_COUNT);

  let cropIndex = 0;
  for (let row = 0; row < cropSize; row++) {
    for (let column = 0; column < cropSize; column++) {
      const centerX = origin.x + column * (nextColumn.x - origin.x) + row * (nextRow.x - origin.x);
      const centerY = origin.y + column * (nextColumn.y - origin.y) + row * (nextRow.y - origin.y);
      const x = Math.min(Math.max(centerX - 0.5, 0), width - 1);
      const y = Math.min(Math.max(centerY - 0.5, 0), height - 1);
      const left = Math.min(Math.floor(x), width - 2);
      const top = Math.min(Math.floor(y), height - 2);
      const weightX = x - left;
      const weightY = y - top;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const topIndex = top * rowStride + left * CHANNEL_COUNT + channel;
        const bottomIndex = topIndex + rowStride;
        const topValue =
          pixels[topIndex]! * (1 - weightX) + pixels[topIndex + CHANNEL_COUNT]! * weightX;
        const bottomValue =
          pixels[bottomIndex]! * (1 - weightX) + pixels[bottomIndex + CHANNEL_COUNT]! * weightX;
        crop[cropIndex++] = (topValue * (1 - weightY) + bottomValue * weightY) / MAX_CHANNEL_VALUE;
      }
    }
  }
  return crop;
}
