import { listDialogues } from '@coach/content';
import { screen } from 'expo-router/testing-library';
import { openScreen, pressControl } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it("hides the learner's part of a dialogue", async () => {
  const [dialogue] = listDialogues();
  await openScreen(`/dialogue/${dialogue.id}`);

  await pressControl('Hide my part');

  expect(screen.queryByText(dialogue.lines.find(({ speaker }) => speaker === 'learner').es)).toBeNull();
});

it('gives the emergency number of the chosen country', async () => {
  await openScreen('/on-the-go/emergencies');

  await pressControl(/Change country/);
  await pressControl('Colombia');

  expect(screen.getByText('Call 123')).toBeOnTheScreen();
});
