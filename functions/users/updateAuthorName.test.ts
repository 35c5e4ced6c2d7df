import { setUpBackend } from '@/tests/support/backend';
import { buildAttempt, buildUser, SCORED } from '@/tests/support/backend/documents';

import { WRITE_BATCH_SIZE } from '../database/queries';

const { firestore, functions, readData, seedDocuments, uploadRecording } = setUpBackend();

/** Changes the name, and resolves to a function that delivers the resulting event. */
async function renameUser(displayName) {
  const reference = firestore.doc('users/alice');
  const before = await reference.get();
  await reference.update({ displayName });
  const after = await reference.get();
  return () => functions.updateAuthorName.run({ data: { before, after } });
}

beforeEach(() => seedDocuments({ 'users/alice': buildUser('alice') }));

it("copies a new name to all of the user's scored attempts and no others", async () => {
  const attemptIds = Array.from({ length: WRITE_BATCH_SIZE + 1 }, (_, index) => `a${index}`);
  await seedDocuments(
    Object.fromEntries(attemptIds.map(id => [`attempts/${id}`, buildAttempt('alice', id, SCORED)])),
  );
  await uploadRecording('alice', 'unscored');
  await uploadRecording('bob', 'b1', SCORED);

  const deliverEvent = await renameUser('Alice Brown');
  await deliverEvent();

  const { docs } = await firestore
    .collection('attempts')
    .where('authorName', '==', 'Alice Brown')
    .get();
  expect(docs.map(snapshot => snapshot.id)).toEqual(attemptIds.sort());
});

it('keeps the latest name when events arrive out of order', async () => {
  await uploadRecording('alice', 'a1', SCORED);
  const deliverFirstEvent = await renameUser('First Name');
  const deliverSecondEvent = await renameUser('Second Name');
  await deliverSecondEvent();
  await deliverFirstEvent();
  expect(await readData('attempts/a1')).toMatchObject({ authorName: 'Second Name' });
});
