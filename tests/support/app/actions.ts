import { act, fireEvent, screen } from '@testing-library/react-native';

import { findLibraryQuestion } from '@/domain/questions';

/** 30 seconds of preparation and a 60-second limit. */
export const QUESTION = findLibraryQuestion('greatest-weakness');

export async function pressElement(element) {
  await act(async () => fireEvent.press(element));
}

/** Waits until the control is enabled. */
export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressButton(name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openQuestion(question = QUESTION) {
  await openTab('Library');
  await enterText('Search questions', question.text);
  await pressElement(await screen.findByText(question.text));
}

export async function openRecord() {
  await openQuestion();
  await pressButton('Start');
}

/** From the preparation phase to Review. */
export async function recordAnswer(phone, durationSec = 10) {
  await pressButton('Skip and record now');
  await screen.findByText('Recording');
  await phone.advanceSeconds(durationSec);
  await pressButton('Stop');
  await screen.findByText('Review');
}

/** From Home. */
export async function openLatestAttempt() {
  const [card] = await screen.findAllByTestId('attempt-card');
  await pressElement(card);
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton(/^(Yes,|Delete and) sign out$/);
  await screen.findByText('Walk in ready');
}
