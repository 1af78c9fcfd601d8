import { screen } from 'expo-router/testing-library';
import { openRoute, pressControl, typeText } from './app';
import type { TestDevice } from './createTestDevice';
import { server } from './server';

export async function skipPlacementQuestions(questionCount: number) {
  for (let questionIndex = 0; questionIndex < questionCount; questionIndex++) await pressControl("I don't know");
}

export async function answerProfileSteps() {
  await pressControl(/Work/);
  await pressControl(/A2/);
  await skipPlacementQuestions(10);
  await pressControl('Start at A1');
}

export async function requestCode(email: string) {
  await typeText('Email address', email);
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
}

export async function enterCode(email: string) {
  await typeText('6-digit code', await server.commands.getSignInCode(email));
  await pressControl('Sign in');
}

export async function signInWithCode(email: string) {
  await requestCode(email);
  await enterCode(email);
}

export async function gradeCard(grade: 'Again' | 'Hard' | 'Good' | 'Easy') {
  await pressControl('Show answer');
  await pressControl(new RegExp(`^${grade}`));
}

export async function recordCapsuleAnswer({ microphone }: TestDevice) {
  await pressControl('Record your answer');
  await screen.findByText(/^Stop/);
  await microphone.emitSpeech(1);
  await pressControl(/^Stop/);
}

export async function joinWithCode(code: string) {
  await openRoute('/class');
  await typeText('Class code', code);
  await typeText('Your name in class', 'Student 1');
  await pressControl('Join class');
}
