import { wakeLock } from './wakeLock';

let mockIsAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test('keeps the display on until the lock is released', () => {
  const releaseLock = wakeLock.acquire();
  expect(mockIsAwake).toBe(true);

  releaseLock();
  expect(mockIsAwake).toBe(false);
});

test('keeps the display on for a second lock when the first is released twice', () => {
  const releaseFirstLock = wakeLock.acquire();
  const releaseSecondLock = wakeLock.acquire();

  releaseFirstLock();
  releaseFirstLock();

  expect(mockIsAwake).toBe(true);
  releaseSecondLock();
});
