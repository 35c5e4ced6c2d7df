import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'pdfType', docx: 'docxType' },
}));

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: 'file:///inbox/CV%20100%25.pdf', name: 'CV 100%.pdf', type: 'application/pdf' },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///App%20Cache/resume' }]);
});

test('offers PDF and DOCX files', async () => {
  await documentPicker.pickResume();

  expect(pick).toHaveBeenLastCalledWith({ type: ['pdfType', 'docxType'] });
});

test('returns the decoded path of the copy with the original name', async () => {
  await expect(documentPicker.pickResume()).resolves.toEqual({
    path: '/App Cache/resume',
    name: 'CV 100%.pdf',
    contentType: 'application/pdf',
  });
});

test('copies an Android content URI that has no name or type', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/document/7', name: null, type: null }]);

  await documentPicker.pickResume();

  expect(keepLocalCopy).toHaveBeenLastCalledWith({
    files: [{ uri: 'content://drive/document/7', fileName: 'resume' }],
    destination: 'cachesDirectory',
  });
});

test.each([
  ['ios', { code: 'OPERATION_CANCELED' }],
  ['android', Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' })],
])('returns null if the user cancels on %s', async (_platform, error) => {
  pick.mockRejectedValue(error);

  await expect(documentPicker.pickResume()).resolves.toBeNull();
});

test('rejects if the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(documentPicker.pickResume()).rejects.toThrow('No space left on device');
});
