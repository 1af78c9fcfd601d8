import { listExamQuestions } from '@coach/content';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, openScreen, pressControl, renderSignedInApp, typeText } from '@test/app';
import { server, setUpServer } from '@test/server';
import { answerExaminer, takeTurn } from '@test/speaking';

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

it('offers the fixes of an answer that was saved unchecked', async () => {
  await saveAnswer('Tengo un hermana.');

  await pressControl('Apply the fixes');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Tengo una hermana.');
});

describe('an error with two plausible fixes', () => {
  async function checkAnswer(text) {
    await openScreen(`/exam/answers/${question.id}`);
    await typeText('Your answer', text);
    await pressControl('Check my writing');
    await screen.findByText('Los libros / El libro');
  }

  it('stays as written when the fixes are applied', async () => {
    await checkAnswer('Los libro. Tengo un hermana.');

    await pressControl('Apply the fixes');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Los libro. Tengo una hermana.');
  });

  it('offers no fix to apply', async () => {
    await checkAnswer('Los libro.');

    expect(screen.queryByText('Apply the fixes')).not.toBeOnTheScreen();
  });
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

it('ticks the checklist as the answer is typed', async () => {
  await openScreen(`/exam/answers/${question.id}`);

  await typeText('Your answer', 'Corro porque es sano.');

  expect(await screen.findByLabelText('A reason: Done')).toBeOnTheScreen();
});

it('applies an improvement that is accepted', async () => {
  await server.commands.switchToStandInModel();
  await openScreen(`/exam/answers/${question.id}`);
  await typeText('Your answer', 'Me llamo Alex. Vivo en Cork.');

  await pressControl('Improve my answer');
  await pressControl('Accept');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Me llamo Alex. Además, vivo en Cork.');
});

describe('a mock that is ended after one answer', () => {
  async function endMockEarly(device) {
    await openRoute('/exam/mock');
    await pressControl('Start the mock');
    await takeTurn();
    await device.microphone.emitSpeech(3);
    await pressControl('End');
    await screen.findByText('Unfinished: 1 of 12 answered');
    return device;
  }

  it('has no mark in its PDF', async () => {
    const device = await endMockEarly(await renderSignedInApp(await createAccount()));

    await pressControl('Share as a PDF');

    expect(device.sharePdf).toHaveBeenCalledWith(expect.not.stringContaining('Estimated mark'));
  });

  it('can be resumed after another is begun', async () => {
    await endMockEarly(await endMockEarly(await renderSignedInApp(await createAccount())));

    await openRoute('/exam/mock');

    await waitFor(() => expect(screen.getAllByText('Resume your unfinished mock')).toHaveLength(2));
  });
});
