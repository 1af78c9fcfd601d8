import { fireEvent, screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, pressControl, renderSignedInApp } from '@test/app';
import { createApi, server, setUpServer } from '@test/server';
import { answerExaminer, startScenario, takeTurn } from '@test/speaking';

setUpServer();

describe('acceptance check 4: live talk allowance', () => {
  async function talkFor20Seconds(extraSeconds: number) {
    const session = await createAccount();
    await server.commands.insertSubscription(session.userId);
    await server.commands.insertCharge(session.userId, 'liveSeconds', 2090);
    await server.commands.setExtraLiveSeconds(session.userId, extraSeconds);
    const device = await startScenario(session);
    await takeTurn();
    await pressControl('Push to talk');
    fireEvent(screen.getByText('Hold to talk'), 'pressIn');
    await device.microphone.emitSpeech(20);
    return () => createApi(session).getEntitlements();
  }

  it('ends the session at 2,100 s, with its report and Plans', async () => {
    const getEntitlements = await talkFor20Seconds(0);

    expect(await screen.findByText('Transcript')).toBeOnTheScreen();
    expect(screen.getByText('See plans')).toBeOnTheScreen();
    expect(await getEntitlements()).toMatchObject({ quotas: { liveSeconds: { used: 2100 } } });
  });

  it('goes on with extra seconds', async () => {
    const getEntitlements = await talkFor20Seconds(600);

    await screen.findByText('9:50 left');
    await pressControl('End');
    await screen.findByText('Transcript');

    expect(await getEntitlements()).toMatchObject({ extraLiveSeconds: 590, quotas: { liveSeconds: { used: 2100 } } });
  });
});

it('acceptance check 10: mock exam', async () => {
  const device = await renderSignedInApp(await createAccount());
  await openRoute('/exam/mock');
  await pressControl('Start the mock');
  await answerExaminer(device);
  await screen.findByText('Estimated mark');

  await openRoute('/exam/history');
  await pressControl(/Full mock/);

  await screen.findByText('Estimated mark');
  expect(screen.getAllByLabelText(/^(Communication|Fluency|Vocabulary|Accuracy|Range of tenses)$/)).toHaveLength(5);
});
