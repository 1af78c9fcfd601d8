import { screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { typeText, openRoute, pressControl, renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('announces the answer that resolves a pattern', async () => {
  const mistake = {
    type: 'mistakeMade',
    pattern: 'gustar',
    text: 'Me gusta los gatos.',
    correctedText: 'Me gustan los gatos.',
  };
  const earlierAnswers = Array(4).fill({
    type: 'patternAnsweredCorrectly',
    pattern: 'gustar',
    localDate: '2027-02-28',
  });
  const session = await createAccount([mistake, ...earlierAnswers]);
  await renderSignedInApp(session);
  await openRoute('/mistakes/gustar');
  await pressControl('Practise this');

  await typeText('Your answer', 'Me gustan los gatos');
  await pressControl('Check');

  expect(screen.getByText('Resolved: Verbs like gustar. Well done!')).toBeOnTheScreen();
});
