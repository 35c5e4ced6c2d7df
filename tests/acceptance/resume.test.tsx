import { writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createResumePdf, RESUME_SKILLS } from '@/tests/fixtures/resumes';
import { openTab, pressButton } from '@/tests/support/app/actions';
import { createAccount, findDocuments, seedAnswers } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

const MEGABYTE = 1024 * 1024;

function offerFile(phone, name, contents) {
  const path = phone.fileSystem.getDocumentPath(name);
  writeFileSync(path, contents);
  phone.documentPicker.pickResume.mockResolvedValue({ path, name, contentType: null });
}

async function openResume(account) {
  const phone = await launchSignedIn(account);
  await openTab('Profile');
  await pressButton(/^Resume/);
  return phone;
}

async function generateQuestions(phone) {
  offerFile(phone, 'My Résumé 100%.PDF', await createResumePdf({ minSizeBytes: MEGABYTE }));
  await pressButton('Choose a file');
  await pressButton('Generate questions');
  await screen.findByText('10 new questions are in your Library.');
}

function getListedPersonalQuestions() {
  return screen
    .getByTestId('question-list')
    .props.data.filter(question => question.category === 'Personal');
}

test('acceptance check 7: a 1 MB PDF yields 10 personal questions that mention its skills', async () => {
  await generateQuestions(await openResume());

  await pressButton('Back');
  await openTab('Library');

  expect(await screen.findByText('10 personal questions')).toBeVisible();
  for (const question of getListedPersonalQuestions()) {
    expect(question.text).toMatch(new RegExp(RESUME_SKILLS.join('|'), 'i'));
  }
});

test('acceptance check 8: a 7 MB file shows an error and nothing is uploaded', async () => {
  const account = await createAccount();
  const phone = await openResume(account);
  jest.spyOn(phone.mediaStore, 'put');
  offerFile(phone, 'resume.pdf', Buffer.alloc(7 * MEGABYTE));

  await pressButton('Choose a file');

  expect(await screen.findByText(/That file is over 5 MB/)).toBeVisible();
  expect(phone.mediaStore.put).not.toHaveBeenCalled();
  expect(await findDocuments('resumes', 'userId', account.userId)).toEqual([]);
});

test('a replacement that cannot be read keeps the current resume and its questions', async () => {
  const phone = await openResume();
  await generateQuestions(phone);
  offerFile(phone, 'renamed.pdf', 'plain text');

  await pressButton('Replace resume');
  await pressButton('Choose a new file');

  expect(
    await screen.findByText(/We couldn't read renamed.pdf. Its contents aren't PDF or DOCX/),
  ).toBeVisible();
  expect(screen.getByText('10 questions from this resume')).toBeVisible();
});

test('deleting a resume first says how many questions go with it', async () => {
  await generateQuestions(await openResume());

  await pressButton('Delete');
  expect(screen.getByText(/10 personal questions go with it/)).toBeVisible();
  await pressButton('Delete resume');

  expect(await screen.findByText('Practise your own story')).toBeVisible();
});

test('personal questions are available after an offline restart', async () => {
  const phone = await openResume();
  await generateQuestions(phone);
  await phone.setOnline(false);

  await phone.launchApp();
  await openTab('Library');

  expect(await screen.findByText('10 personal questions')).toBeVisible();
});

test('an attempt at a deleted personal question shows "question removed"', async () => {
  const account = await createAccount();
  await seedAnswers(account, [{ questionId: 'personal_deleted' }]);

  await launchSignedIn(account);

  expect(await screen.findByText('Question removed')).toBeVisible();
});
