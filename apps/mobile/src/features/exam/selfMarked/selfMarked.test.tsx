import { act, fireEvent, screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { createAccount, joinNewClass } from '@test/accounts';
import { openRoute, openScreen, pressControl, renderSignedInApp, reopenScreen, typeText } from '@test/app';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

const EXAM_PROFILE = { type: 'profileUpdated', changes: { goal: 'exam', examDate: '2027-05-10' } };
const TURN = { examiner: 'Dígame.', instruction: 'Say you lost your case.', answer: 'He perdido mi maleta.' };

async function openAsCandidate(usedSeconds, events = []) {
  const session = await createAccount([EXAM_PROFILE, ...events]);
  await server.commands.insertCharge(session.userId, 'liveSeconds', usedSeconds);
  return renderSignedInApp(session);
}

async function recordAnswer({ microphone }, seconds = 2) {
  await pressControl('Tap and speak');
  await screen.findByText('Listening. Tap to stop');
  await microphone.emitSpeech(seconds);
  await pressControl('Listening. Tap to stop');
}

async function prepareAnswer(device) {
  await pressControl('Write the next answer');
  await typeText('Your answer', 'Me llamo Alex.');
  await pressControl('Save and rehearse');
  await pressControl('0%');
  await pressControl('I can say it from memory');
  await recordAnswer(device);
  await pressControl('Finish');
}

it("finishes the day's oral task offline", async () => {
  const device = await openAsCandidate(180);
  act(() => device.setOnline(false));

  await pressControl('Practise for the oral');
  await prepareAnswer(device);
  await prepareAnswer(device);
  await openRoute('/exam');

  expect(screen.getByText("Today's oral practice is done")).toBeOnTheScreen();
  expect(screen.getByText('50% ready')).toBeOnTheScreen();
});

it('plans a self-marked mock for a learner with 50 seconds left', async () => {
  await openAsCandidate(130, [{ type: 'activityFinished', kind: 'exam', contentId: 'mock', localDate: '2027-02-20' }]);

  expect(await screen.findByText('Mock on your own')).toBeOnTheScreen();
});

it('continues a mock after a restart', async () => {
  const device = await openScreen('/exam/practice?kind=mock');
  await recordAnswer(device);
  await pressControl('Next question');

  await reopenScreen(device, '/exam/practice?kind=mock');

  expect(screen.getByText('Question 2 of 17')).toBeOnTheScreen();
});

it('discards the recording in progress when the mock starts from the beginning', async () => {
  const device = await openScreen('/exam/practice?kind=mock');
  await recordAnswer(device);
  await pressControl('Next question');
  await pressControl('Tap and speak');
  await screen.findByText('Listening. Tap to stop');
  await device.microphone.emitSpeech(2);

  await pressControl('Start from the beginning');

  expect(screen.getByText('Tap and speak')).toBeOnTheScreen();
});

it('stops recording at the time limit', async () => {
  const device = await openScreen('/exam/practice?kind=rolePlay&id=role-play-accommodation');
  await pressControl('Tap and speak');
  await screen.findByText('Listening. Tap to stop');

  await device.microphone.emitSpeech(46);

  expect(await screen.findByText('Your recording')).toBeOnTheScreen();
});

it('asks again after a recording of under 1.5 seconds', async () => {
  await recordAnswer(await openScreen('/exam/practice?kind=mock'), 1);

  expect(await screen.findByText(/too short/)).toBeOnTheScreen();
});

it('runs a role-play from a card that the learner typed in', async () => {
  const device = await openScreen('/exam/card');
  await typeText('Title', 'Airport');
  fireEvent.changeText(screen.getAllByLabelText('The examiner says')[0], TURN.examiner);
  fireEvent.changeText(screen.getAllByLabelText('The card tells you to')[0], TURN.instruction);
  fireEvent.changeText(screen.getAllByLabelText('You say, in Spanish')[0], TURN.answer);
  await pressControl('Save the card');

  await pressControl('Record on your own');
  await recordAnswer(device);

  expect(await screen.findByRole('checkbox', { name: TURN.instruction })).toBeOnTheScreen();
});

it("lists a teacher's card for the class", async () => {
  const session = await createAccount();
  const { teacher, classId } = await joinNewClass(session);
  const card = { title: 'Airport', setting: '', turns: [TURN], unseenQuestions: '' };
  await createApi(teacher).saveClassRolePlay({ classId, id: randomUUID(), card });

  await openScreen('/exam', session);

  expect(await screen.findByRole('button', { name: 'Airport' })).toHaveTextContent(/From your teacher/);
});
