export interface FrameSize {
  width: number;
  height: number;
}

/** Scales `size` down, never up, to fit `maxSidePixels`. Both sides are even, as H.264 requires. */
export function fitFrameSize(size: FrameSize, maxSidePixels: number): FrameSize {
  const scale = Math.min(1, maxSidePixels / Math.max(size.width, size.height));
  const scaleSide = (side: number): number => 2 * Math.max(1, Math.round((side * scale) / 2));
  return { width: scaleSide(size.width), height: scaleSide(size.height) };
}
