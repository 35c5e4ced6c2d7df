import { selectSpeaker } from './selectSpeaker';

const FRAME_CENTER = { x: 500, y: 300 };
const createFace = (x, size) => ({ center: { x, y: 300 }, size, angleRad: 0 });

test('starts with the more central of two similar faces', () => {
  const faces = [createFace(100, 210), createFace(520, 200)];
  expect(selectSpeaker(faces, null, FRAME_CENTER)).toBe(faces[1]);
});

test('leaves a face in the background when a much nearer one appears', () => {
  const faces = [createFace(100, 80), createFace(500, 300)];
  expect(selectSpeaker(faces, { speaker: faces[0], bystanders: [] }, FRAME_CENTER)).toBe(faces[1]);
});
