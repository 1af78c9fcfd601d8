import { createAccount, joinNewClass } from '@test/accounts';
import { screen } from 'expo-router/testing-library';
import { openScreen } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('names the tense and person of a form', async () => {
  await openScreen('/conjugator?query=supiera');

  expect(screen.getByText(/supiera: imperfect subjunctive, yo/)).toBeOnTheScreen();
});

it('offers near matches for an unknown verb', async () => {
  await openScreen('/verb/hablarr');

  expect(await screen.findByText('Did you mean')).toBeOnTheScreen();
});

it('shows vos forms when the setting is on', async () => {
  await openScreen('/verb/tener', await createAccount([{ type: 'profileUpdated', changes: { showsVos: true } }]));

  expect(screen.getByText('tenés')).toBeOnTheScreen();
});

it.each(['/conjugator?query=joder', '/verb/joder'] as const)(
  'shows no vulgar verb at %s in school mode',
  async (href) => {
    const session = await createAccount();
    await joinNewClass(session);

    await openScreen(href, session);

    await screen.findByText('Did you mean');
    expect(screen.queryByText('joder')).toBeNull();
  },
);
