import { listSoundLessons } from '@coach/content';
import { screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openScreen, pressControl, renderSignedInApp, restartApp } from '@test/app';
import { setUpServer } from '@test/server';
import { speakUtterance } from '@test/speaking';

setUpServer();

async function finishSoundLesson(device, { pairs, phrases }) {
  await pressControl('Practise this sound');
  for (let pairIndex = 0; pairIndex < pairs.length; pairIndex++) {
    await pressControl(device.player.playbacks.at(-1).text);
    await pressControl('Continue');
  }
  for (const { es } of phrases) {
    await speakUtterance(device, es);
    await pressControl('Continue');
  }
  await pressControl('Finish');
}

it('offers the next sound on the day after a finished one', async () => {
  const [firstLesson, secondLesson] = listSoundLessons();
  const device = await renderSignedInApp(await createAccount());
  await pressControl(/Today's sound/);
  await finishSoundLesson(device, firstLesson);

  device.setTime('2027-03-02T10:00:00Z');
  restartApp(device);

  expect(await screen.findByText(secondLesson.title.en)).toBeOnTheScreen();
});

it("shows a word's syllables and stress", async () => {
  await openScreen('/item/perro');

  expect(screen.getByLabelText('pe, rro. Stress on pe')).toBeOnTheScreen();
});
