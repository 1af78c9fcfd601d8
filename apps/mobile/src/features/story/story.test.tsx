import { openRoute, openScreen, pressControl, restartApp } from '@test/app';
import { getStory } from '@coach/content';
import { fireEvent, screen } from 'expo-router/testing-library';
import { setUpServer } from '@test/server';

setUpServer();

const [chapter] = getStory('A1').chapters;

it('adds a tapped word to review', async () => {
  await openScreen('/story/A1/1');

  fireEvent.press(screen.getAllByText('Hola')[0]);
  await pressControl('Add to review');

  expect(screen.getByText('In your review')).toBeOnTheScreen();
});

it('locks the next chapter until tomorrow', async () => {
  await openScreen('/story/A1/1');

  await pressControl('Answer two questions');
  await pressControl(chapter.questions[0].answer);
  await pressControl('Continue');
  await pressControl(chapter.questions[1].answer);
  await pressControl('Continue');
  await pressControl('Finish');

  await openRoute('/story/A1/2');

  expect(screen.queryByText('Answer two questions')).toBeNull();
});

it('saves a chapter at its last answer, before Continue', async () => {
  const device = await openScreen('/story/A1/1');
  await pressControl('Answer two questions');
  await pressControl(chapter.questions[0].answer);
  await pressControl('Continue');
  await pressControl(chapter.questions[1].answer);

  restartApp(device);

  expect(await screen.findByRole('button', { name: `1. ${chapter.title.en}` })).toHaveTextContent(/Done/);
});
