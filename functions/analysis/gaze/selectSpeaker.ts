import { getDistance, type Point, type Region } from './region';

/** Where the speaker and any other faces were last seen. */
export interface FacePositions {
  speaker: Region;
  bystanders: Region[];
}

/** A face this many times the size of the tracked one is nearer the camera and replaces it. */
const TAKEOVER_SIZE_RATIO = 1.5;
/** At first sight, one pixel of distance from the frame's center outweighs this much face size. */
const CENTRALITY_WEIGHT = 0.25;

/** The difference in position and size, as a share of the size of `reference`. */
export function getDisplacement(region: Region, reference: Region): number {
  const sizeDifference = Math.abs(region.size - reference.size);
  return (getDistance(region.center, reference.center) + sizeDifference / 2) / reference.size;
}

function findMinimum(faces: Region[], getCost: (face: Region) => number): Region | undefined {
  return faces.toSorted((a, b) => getCost(a) - getCost(b))[0];
}

/** Returns undefined if `faces` holds only bystanders. */
export function selectSpeaker(
  faces: Region[],
  previous: FacePositions | null,
  frameCenter: Point,
): Region | undefined {
  if (!previous || faces.some(face => face.size > TAKEOVER_SIZE_RATIO * previous.speaker.size)) {
    return findMinimum(
      faces,
      face => CENTRALITY_WEIGHT * getDistance(face.center, frameCenter) - face.size,
    );
  }
  const { speaker, bystanders } = previous;
  const candidates = faces.filter(
    face =>
      findMinimum([speaker, ...bystanders], known => getDisplacement(known, face)) === speaker,
  );
  return findMinimum(candidates, face => getDisplacement(face, speaker));
}
