import { listNotes } from '@coach/content';
import { screen } from 'expo-router/testing-library';
import { openScreen, pressControl } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('starts the exercises of a note that was opened from the list', async () => {
  const [{ title }] = listNotes('A1');
  await openScreen('/notes');

  await pressControl(title.en);
  await pressControl('Practise this');

  expect(screen.getByRole('button', { name: "I don't know" })).toBeOnTheScreen();
});
