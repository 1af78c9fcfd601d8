import { getStory } from '@coach/content';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openScreen, pressControl } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

const [chapter] = getStory('A1').chapters;

it('adds a tapped word to review', async () => {
  await openScreen('/story/A1/1');

  fireEvent.press(screen.getAllByText('y')[0]);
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

  expect(screen.getByRole('button', { name: 'The next chapter unlocks tomorrow' })).toHaveTextContent(/Done/);
});
