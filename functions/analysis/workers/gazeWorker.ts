import {
  createFaceTracker,
  type FaceTracker,
  type FaceMeasurement,
  type FaceRequest,
} from '../gaze/faceTracker';

let faceTracker: Promise<FaceTracker> | undefined;

function getFaceTracker(): Promise<FaceTracker> {
  return (faceTracker ??= createFaceTracker());
}

export async function loadModels(): Promise<void> {
  await getFaceTracker();
}

export async function measureFace(request: FaceRequest): Promise<FaceMeasurement | null> {
  return (await getFaceTracker()).measureFace(request);
}
