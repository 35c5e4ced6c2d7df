import { MAX_RESUME_BYTES } from '@/domain/limits';
import { RESUME_CONTENT_TYPES } from '@/domain/resume';

import { validateResumeFile } from './resumeFile';

const { pdf, docx } = RESUME_CONTENT_TYPES;

function validateFile(name, contentType, sizeBytes = 1000) {
  return validateResumeFile(
    { getFileSize: async () => sizeBytes },
    { path: '/copy', name, contentType },
  );
}

test.each([
  ['CV.PDF', null, pdf],
  ['Résumé final.Docx', 'application/octet-stream', docx],
  ['Resume J.Doe', docx, docx],
  [null, null, pdf],
])('accepts name %s with reported type %s', async (name, contentType, expectedType) => {
  await expect(validateFile(name, contentType)).resolves.toMatchObject({
    contentType: expectedType,
  });
});

test.each([
  ['resume.doc', 'application/msword'],
  ['resume.pages', null],
  [null, 'image/png'],
])('rejects name %s with reported type %s', async (name, contentType) => {
  await expect(validateFile(name, contentType)).rejects.toMatchObject({
    reason: 'unsupportedFileType',
  });
});

test('accepts a file of exactly 5 MB', async () => {
  await expect(validateFile('cv.pdf', pdf, MAX_RESUME_BYTES)).resolves.toMatchObject({
    sizeBytes: 5 * 1024 ** 2,
  });
});

test.each([
  [MAX_RESUME_BYTES + 1, 'fileTooLarge'],
  [0, 'fileEmpty'],
])('rejects %d bytes as %s', async (sizeBytes, reason) => {
  await expect(validateFile('cv.pdf', pdf, sizeBytes)).rejects.toMatchObject({ reason });
});
