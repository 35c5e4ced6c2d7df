import { randomBytes } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** No trigger watches the new project, and no other test file writes to it. */
function createProjectId() {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('This test needs the emulators. Run it with `npm test -- node PATH`.');
  }
  return `demo-test-${randomBytes(6).toString('hex')}`;
}

/** Deletes every document and account of the project. */
async function clearProject(projectId) {
  const projectPath = `emulator/v1/projects/${projectId}`;
  for (const url of [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ]) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) {
      throw new Error(`DELETE ${url} returned status ${response.status}`);
    }
  }
}

/** Connects the Admin SDK to a project of this test file's own, which is emptied after each test. */
export function setUpProject() {
  const projectId = createProjectId();
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  afterEach(() => clearProject(projectId));
  afterAll(() => deleteApp(app));

  return {
    projectId,
    auth: getAuth(app),
    firestore,
    /** Resolves to undefined if the document does not exist. */
    readData: async path => (await firestore.doc(path).get()).data(),
    async seedDocuments(dataByPath) {
      const batch = firestore.batch();
      Object.entries(dataByPath).forEach(([path, data]) => batch.set(firestore.doc(path), data));
      await batch.commit();
    },
  };
}
