import type { Frame } from '../../media/decodeFrames';
import { detectFaces } from './detectFaces';
import { loadFaceModel } from './faceModels';
import { type FaceMesh, fitFaceMesh } from './fitFaceMesh';
import { type EyeMeasurement, measureEyes } from './measureEyes';
import { convertToDegrees, getFrameCenter, getOffsetAlongAxes, type Region } from './region';
import { type FacePositions, getDisplacement, selectSpeaker } from './selectSpeaker';

export interface FacePose extends EyeMeasurement, Pick<FaceMesh, 'headYawDeg' | 'headPitchDeg'> {
  /** The sideways angle from the optical axis to the face, with the sign of `headYawDeg`. */
  bearingDeg: number;
}

export interface FaceMeasurement {
  pose: FacePose;
  positions: FacePositions;
}

export interface FaceRequest {
  frame: Frame;
  /** From the last frame that showed the speaker, or null if none has. */
  previousPositions: FacePositions | null;
  /** Whether to search the whole frame even if the speaker has not moved. */
  isDetectionDue: boolean;
}

export interface FaceTracker {
  /** Resolves to null if the speaker's face is not in the frame. */
  measureFace(request: FaceRequest): Promise<FaceMeasurement | null>;
}

/** The mesh model invents a frontal face in a misplaced crop, so tracking has strict limits. */
const MAX_TRACKED_DISPLACEMENT = 0.06;
const MIN_TRACKED_PROBABILITY = 0.95;
/** As a share of the frame's longer side. It gives a field of view of about 60 degrees. */
const FOCAL_LENGTH = 0.85;

function getBearingDeg(frame: Frame, face: Region): number {
  const offset = getOffsetAlongAxes(getFrameCenter(frame), face.center, face.angleRad);
  return convertToDegrees(Math.atan2(offset.x, FOCAL_LENGTH * Math.max(frame.width, frame.height)));
}

/** Loads the face models. The tracker holds no state, so recordings can share it. */
export async function createFaceTracker(): Promise<FaceTracker> {
  const [detectorModel, meshModel, irisModel] = await Promise.all([
    loadFaceModel('blazeface'),
    loadFaceModel('facemesh'),
    loadFaceModel('iris'),
  ]);

  function measureMesh(frame: Frame, mesh: FaceMesh, bystanders: Region[]): FaceMeasurement {
    return {
      pose: {
        headYawDeg: mesh.headYawDeg,
        headPitchDeg: mesh.headPitchDeg,
        bearingDeg: getBearingDeg(frame, mesh.region),
        ...measureEyes(irisModel, frame, mesh),
      },
      positions: { speaker: mesh.region, bystanders },
    };
  }

  function trackSpeaker(
    frame: Frame,
    { speaker, bystanders }: FacePositions,
  ): FaceMeasurement | null {
    const mesh = fitFaceMesh(meshModel, frame, speaker);
    const isTracked =
      mesh !== null &&
      mesh.faceProbability >= MIN_TRACKED_PROBABILITY &&
      getDisplacement(speaker, mesh.region) <= MAX_TRACKED_DISPLACEMENT;
    return isTracked ? measureMesh(frame, mesh, bystanders) : null;
  }

  function detectSpeaker(frame: Frame, previous: FacePositions | null): FaceMeasurement | null {
    const faces = detectFaces(detectorModel, frame);
    const speaker = selectSpeaker(faces, previous, getFrameCenter(frame));
    // The detector's box is coarse, so the first mesh only centers the crop for the second.
    const coarseMesh = speaker && fitFaceMesh(meshModel, frame, speaker);
    const mesh = coarseMesh && fitFaceMesh(meshModel, frame, coarseMesh.region);
    const bystanders = faces.filter(face => face !== speaker);
    return mesh ? measureMesh(frame, mesh, bystanders) : null;
  }

  return {
    async measureFace({ frame, previousPositions, isDetectionDue }) {
      // Detection costs more than the other two models together, so tracking comes first.
      const tracked =
        previousPositions && !isDetectionDue ? trackSpeaker(frame, previousPositions) : null;
      return tracked ?? detectSpeaker(frame, previousPositions);
    },
  };
}
