import { listExamQuestions } from '@coach/content';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, pressControl, renderSignedInApp, typeText } from '@test/app';
import { server, setUpServer } from '@test/server';
import { answerExaminer } from '@test/speaking';

setUpServer();

const [question] = listExamQuestions();

async function saveAnswer(text) {
  const device = await renderSignedInApp(await createAccount());
  await openRoute(`/exam/answers/${question.id}`);
  await typeText('Your answer', text);
  await pressControl('Save and rehearse');
  return device;
}

it('keeps the recording of a single answer on the phone', async () => {
  const device = await renderSignedInApp(await createAccount());
  await openRoute(`/exam/question/${question.id}`);
  await pressControl('Answer aloud');

  await answerExaminer(device);

  expect(await screen.findByText('Your recording')).toBeOnTheScreen();
});

it('brings the latest text of a written answer back in review', async () => {
  await saveAnswer('Tengo un hermana.');
  await pressControl('Edit');
  await pressControl('Check my writing');
  await pressControl('Apply the fixes');
  await pressControl('Save and rehearse');

  await openRoute('/review');
  await pressControl('Show answer');

  expect(screen.getByText('Tengo una hermana.')).toBeOnTheScreen();
});

it('hides words for rehearsal', async () => {
  await saveAnswer('Vivo en Cork.');

  await pressControl('33%');

  expect(screen.getByText('Vivo e_ C___.')).toBeOnTheScreen();
});

it('shares answers with their text escaped', async () => {
  const device = await saveAnswer('<img src=x> & yo');
  await openRoute('/exam/answers');

  await pressControl('Share as a PDF');

  expect(device.sharePdf).toHaveBeenCalledWith(expect.stringContaining('<p>&lt;img src=x> &amp; yo</p>'));
});

it("puts a drill in today's plan when no live seconds are left", async () => {
  const session = await createAccount([{ type: 'profileUpdated', changes: { examDate: '2027-03-02' } }]);
  await server.commands.insertCharge(session.userId, 'liveSeconds', 180);

  await renderSignedInApp(session);

  expect(await screen.findByText('Tense drill: past')).toBeOnTheScreen();
});

it('shows "Needs connection" offline', async () => {
  const device = await renderSignedInApp(await createAccount());
  act(() => device.setOnline(false));

  await openRoute('/exam');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('prints no second PDF while the first is being shared', async () => {
  const device = await saveAnswer('Vivo en Cork.');
  device.sharePdf.mockReturnValue(new Promise(() => undefined));
  await openRoute('/exam/answers');

  await pressControl('Share as a PDF');

  await waitFor(() => expect(screen.getByLabelText('Share as a PDF')).toBeDisabled());
});
