import type { Frame } from '../../media/decodeFrames';
import { detectFaces, type FaceDetection } from './detectFaces';
import { loadFaceModel } from './faceModels';
import { type FaceMesh, fitFaceMesh } from './fitFaceMesh';
import { type EyeMeasurement, measureEyes } from './measureEyes';
import { getDistance, type Region } from './region';

export type FaceMeasurement = EyeMeasurement &
  Pick<FaceMesh, 'region' | 'headYawDeg' | 'headPitchDeg'>;

export interface FaceRequest {
  frame: Frame;
  /** Where the speaker's face was last seen, or null if it has not been seen yet. */
  previousRegion: Region | null;
  /** Whether to search for a sideways or inverted face too, at four times the cost. */
  searchesAllOrientations: boolean;
}

export interface FaceTracker {
  /** Resolves to null if the speaker's face is not in the frame. */
  measureFace(request: FaceRequest): Promise<FaceMeasurement | null>;
}

const QUARTER_TURN_RAD = Math.PI / 2;
const ORIENTATIONS_RAD = [0, 1, 2, 3].map(turnCount => turnCount * QUARTER_TURN_RAD);
/** A mesh is fitted again if its crop was misplaced by more than this share of its size. */
const MAX_CROP_ERROR = 0.08;

function getCropError(crop: Region, face: Region): number {
  return (getDistance(crop.center, face.center) + Math.abs(crop.size - face.size) / 2) / face.size;
}

function getMaxLogit(detections: FaceDetection[]): number {
  return Math.max(0, ...detections.map(detection => detection.logit));
}

/** The speaker is the face nearest to `previousRegion`, or else the largest and most central. */
function selectSpeaker(
  regions: Region[],
  { frame, previousRegion }: FaceRequest,
): Region | undefined {
  const frameCenter = { x: frame.width / 2, y: frame.height / 2 };
  const getCost = (region: Region): number =>
    previousRegion
      ? getCropError(region, previousRegion)
      : getDistance(region.center, frameCenter) / 4 - region.size;
  return regions.toSorted((a, b) => getCost(a) - getCost(b))[0];
}

/** Loads the face models. The tracker holds no state, so recordings can share it. */
export async function createFaceTracker(): Promise<FaceTracker> {
  const [detectorModel, meshModel, irisModel] = await Promise.all([
    loadFaceModel('blazeface'),
    loadFaceModel('facemesh'),
    loadFaceModel('iris'),
  ]);

  function fitCenteredMesh(frame: Frame, crop: Region): FaceMesh | null {
    const mesh = fitFaceMesh(meshModel, frame, crop);
    return mesh && getCropError(crop, mesh.region) > MAX_CROP_ERROR
      ? fitFaceMesh(meshModel, frame, mesh.region)
      : mesh;
  }

  function searchForSpeaker(request: FaceRequest): FaceMesh | null {
    const { frame, previousRegion, searchesAllOrientations } = request;
    const turnCount = Math.round((previousRegion?.angleRad ?? 0) / QUARTER_TURN_RAD);
    const orientationsRad = searchesAllOrientations
      ? ORIENTATIONS_RAD
      : [turnCount * QUARTER_TURN_RAD];
    const [detections = []] = orientationsRad
      .map(angleRad => detectFaces(detectorModel, frame, angleRad))
      .toSorted((a, b) => getMaxLogit(b) - getMaxLogit(a));
    const region = selectSpeaker(
      detections.map(detection => detection.region),
      request,
    );
    return region ? fitCenteredMesh(frame, region) : null;
  }

  return {
    async measureFace(request) {
      const { frame, previousRegion } = request;
      // Detection costs more than the other models together, so it runs only when tracking fails.
      const mesh =
        (previousRegion && fitCenteredMesh(frame, previousRegion)) ?? searchForSpeaker(request);
      if (!mesh) {
        return null;
      }
      const { region, headYawDeg, headPitchDeg } = mesh;
      return { region, headYawDeg, headPitchDeg, ...measureEyes(irisModel, frame, mesh) };
    },
  };
}
