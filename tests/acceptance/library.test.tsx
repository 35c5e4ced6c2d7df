import { screen } from '@testing-library/react-native';

import {
  enterText,
  openQuestion,
  openTab,
  pressButton,
  pressControl,
  QUESTION,
} from '@/tests/support/app/actions';
import { createAccount, seedAnswers } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

function getListedQuestions() {
  return screen.getByTestId('question-list').props.data;
}

function getListedValues(field) {
  return [...new Set(getListedQuestions().map(question => question[field]))].sort();
}

describe('acceptance check 1: a new user sees empty states', () => {
  test('Home shows the empty state above the starter set', async () => {
    await launchSignedIn();

    expect(await screen.findByText('No attempts yet – pick your first question.')).toBeVisible();
    expect(screen.getAllByTestId('question-card')).toHaveLength(10);
  });

  test('Library lists at least 500 questions across the four categories', async () => {
    await launchSignedIn();

    await openTab('Library');

    expect(getListedQuestions().length).toBeGreaterThanOrEqual(500);
    expect(getListedValues('category')).toEqual([
      'Behavioral',
      'CultureFit',
      'Situational',
      'Technical',
    ]);
  });
});

test('acceptance check 2: the category filter lists only Situational questions', async () => {
  await launchSignedIn();
  await openTab('Library');

  await pressControl('radio', 'Situational');

  expect(getListedValues('category')).toEqual(['Situational']);
});

test('the filter sheet narrows the list by difficulty', async () => {
  await launchSignedIn();
  await openTab('Library');

  await pressButton('Filters');
  await pressControl('radio', 'Hard');
  await pressButton(/^Show \d+ questions$/);

  expect(getListedValues('difficulty')).toEqual(['hard']);
});

test('the list renders only a window of the questions', async () => {
  await launchSignedIn();

  await openTab('Library');

  expect(screen.getAllByTestId('question-card').length).toBeLessThan(50);
});

test('"Clear filters" restores the list after a search with no match', async () => {
  await launchSignedIn();
  await openTab('Library');
  const questionCount = getListedQuestions().length;
  await enterText('Search questions', 'xylophone');

  await pressButton('Clear filters');

  expect(getListedQuestions()).toHaveLength(questionCount);
});

test('a practised question shows its best score', async () => {
  const account = await createAccount();
  await seedAnswers(account, [{ feedback: { overall: 88 } }, { feedback: { overall: 61 } }]);
  await launchSignedIn(account);

  await openTab('Library');

  expect(await screen.findByText('Best 88')).toBeVisible();
});

test('Question Detail keeps the key points collapsed until they are opened', async () => {
  await launchSignedIn();
  await openQuestion();
  expect(screen.queryByText(QUESTION.keyPoints[0])).toBeNull();

  await pressButton('What a strong answer covers');

  expect(screen.getByText(QUESTION.keyPoints[0])).toBeVisible();
});

test("Question Detail narrates at the user's speech rate", async () => {
  const phone = await launchSignedIn(await createAccount({ speechRate: 1.3 }));
  await openQuestion();

  await pressButton('Listen');

  expect(phone.narrator.speak).toHaveBeenCalledWith(QUESTION.text, 1.3);
});

test('Question Detail lists only the attempts at its question', async () => {
  const account = await createAccount();
  await seedAnswers(account, [{ questionId: QUESTION.id }, { questionId: 'why-hire-you' }]);
  await launchSignedIn(account);

  await openQuestion();

  expect(await screen.findAllByTestId('attempt-card')).toHaveLength(1);
});
