import { NetworkError } from '@coach/contract';
import { createActor, SimulatedClock, waitFor } from 'xstate';
import { createTestDevice } from '@test/createTestDevice';
import { ECHO_DELAY_MS, END_TIMEOUT_MS, REPLY_TIMEOUT_MS, sessionMachine } from './sessionMachine';

const QUESTION = { speaker: 'coach', text: '¿Cómo te llamas?' };
const ANSWER = { speaker: 'learner', text: 'me llamo Ana', timing: { durationMs: 900, pauseCount: 0 } };
const AUDIO = { type: 'audio', pcm: Uint8Array.of(1, 2), level: 0 };
const TYPED_TURN = { type: 'typedTurn', id: 'turn', text: 'Hola' };

function startSession(createSession = async () => undefined) {
  const clock = new SimulatedClock();
  const socket = { sendMessage: jest.fn(), sendBinary: jest.fn(), close: jest.fn() };
  const onTurnRecorded = jest.fn();
  const input = { api: { connect: () => socket }, device: createTestDevice(), createSession, onTurnRecorded };
  return { actor: createActor(sessionMachine, { input, clock }).start(), clock, socket, onTurnRecorded };
}

async function connectSession() {
  const session = startSession();
  await waitFor(session.actor, (snapshot) => snapshot.matches('connected'));
  return session;
}

async function startLearnerTurn(turns = [QUESTION]) {
  const session = await connectSession();
  session.actor.send({ type: 'turns', turns: turns.slice(0, -1), isCoachSpeaking: true });
  session.actor.send({ type: 'turns', turns, isCoachSpeaking: false });
  return session;
}

describe("the coach's final reply", () => {
  async function playFinalReply() {
    const { actor } = await connectSession();
    actor.send({ type: 'turns', turns: [QUESTION, ANSWER], isCoachSpeaking: true });
    actor.send({ type: 'clip', clip: Uint8Array.of(1) });
    actor.send({ type: 'ended', reason: 'complete' });
    actor.send({ type: 'disconnected' });
    return actor;
  }

  it('keeps playing after the socket has closed', async () => {
    const actor = await playFinalReply();

    expect(actor.getSnapshot().value).toEqual({ connected: { coach: 'speaking' } });
  });

  it.each(['end', 'interrupt'])('ends the session on %s', async (type) => {
    const actor = await playFinalReply();

    actor.send({ type });

    expect(actor.getSnapshot()).toMatchObject({ value: 'ended', context: { endReason: 'complete' } });
  });

  it('needs no new connection after a pause', async () => {
    const actor = await playFinalReply();

    actor.send({ type: 'pause' });
    actor.send({ type: 'resume' });

    expect(actor.getSnapshot().value).toBe('ended');
  });
});

describe('a server that does not answer', () => {
  it('does not delay an end before the socket has opened', async () => {
    const { actor } = await connectSession();

    actor.send({ type: 'end' });

    expect(actor.getSnapshot().value).toBe('ended');
  });

  it('delays an end by one timeout, however often End is pressed', async () => {
    const { actor, clock } = await startLearnerTurn();

    actor.send({ type: 'end' });
    clock.increment(END_TIMEOUT_MS - 1);
    actor.send({ type: 'end' });
    clock.increment(1);

    expect(actor.getSnapshot().value).toBe('ended');
  });

  it('pauses a session that is connecting', async () => {
    const { actor, clock } = await connectSession();

    clock.increment(REPLY_TIMEOUT_MS);

    expect(actor.getSnapshot()).toMatchObject({ value: 'paused', context: { error: expect.any(NetworkError) } });
  });

  it("pauses a session that waits for the coach's reply", async () => {
    const { actor, clock } = await startLearnerTurn();

    actor.send({ type: 'turns', turns: [QUESTION, ANSWER], isCoachSpeaking: true });
    clock.increment(REPLY_TIMEOUT_MS);

    expect(actor.getSnapshot()).toMatchObject({ value: 'paused', context: { error: expect.any(NetworkError) } });
  });
});

it('extends the reply timeout while the reply is queued', async () => {
  const { actor, clock } = await startLearnerTurn();
  actor.send({ type: 'turns', turns: [QUESTION, ANSWER], isCoachSpeaking: true });

  actor.send({ type: 'waiting' });
  clock.increment(REPLY_TIMEOUT_MS);

  expect(actor.getSnapshot().value).toEqual({ connected: { coach: 'thinking' } });
});

it("sends audio only from ECHO_DELAY_MS after the coach's last clip", async () => {
  const { actor, clock, socket } = await connectSession();
  actor.send({ type: 'turns', turns: [], isCoachSpeaking: true });
  actor.send({ type: 'clip', clip: Uint8Array.of(1) });
  actor.send({ type: 'turns', turns: [QUESTION], isCoachSpeaking: false });
  actor.getSnapshot().context.input.device.player.playbacks[0].finish();
  await waitFor(actor, (snapshot) => snapshot.matches({ connected: { coach: 'echoDelay' } }));

  actor.send(AUDIO);
  clock.increment(ECHO_DELAY_MS);
  actor.send(AUDIO);

  expect(socket.sendBinary).toHaveBeenCalledTimes(1);
});

it('pauses on a support reply that arrives while the session is ending', async () => {
  const { actor } = await startLearnerTurn();
  const turns = [QUESTION, ANSWER, { speaker: 'coach', text: 'Helpline', prompt: { index: 0, kind: 'support' } }];

  actor.send({ type: 'end' });
  actor.send({ type: 'turns', turns, isCoachSpeaking: false });

  expect(actor.getSnapshot()).toMatchObject({ value: 'paused', context: { turns } });
});

it('pauses while the session is being created', async () => {
  const { actor } = startSession(() => new Promise(() => undefined));
  await waitFor(actor, (snapshot) => snapshot.matches('creatingSession'));

  actor.send({ type: 'pause' });

  expect(actor.getSnapshot().value).toBe('paused');
});

describe('a typed turn', () => {
  async function sendTypedTurn() {
    const session = await startLearnerTurn();
    session.actor.send({ type: 'setInputMode', inputMode: 'typing' });
    session.socket.sendMessage.mockClear();
    session.actor.send(TYPED_TURN);
    return session;
  }

  it('is sent once on a double tap', async () => {
    const { actor, socket } = await sendTypedTurn();

    actor.send(TYPED_TURN);

    expect(socket.sendMessage.mock.calls).toEqual([[TYPED_TURN]]);
  });

  it('leaves the field once it is in the transcript', async () => {
    const { actor } = await sendTypedTurn();
    actor.send({ type: 'editDraft', draftText: 'Hola ' });

    actor.send({ type: 'turns', turns: [QUESTION, { speaker: 'learner', text: 'Hola' }], isCoachSpeaking: true });

    expect(actor.getSnapshot().context.draftText).toBe('');
  });

  it('can be sent again after the server has refused it', async () => {
    const { actor, socket } = await sendTypedTurn();

    actor.send({ type: 'turnFailed', code: 'quota_exceeded' });
    actor.send({ type: 'turns', turns: [QUESTION], isCoachSpeaking: false });
    actor.send(TYPED_TURN);

    expect(socket.sendMessage.mock.calls).toEqual([[TYPED_TURN], [TYPED_TURN]]);
  });
});

describe('audio from before a pause', () => {
  async function resumeAtSecondQuestion() {
    const session = await startLearnerTurn([QUESTION, ANSWER, QUESTION]);
    session.actor.send(AUDIO);
    session.actor.send({ type: 'pause' });
    session.actor.send({ type: 'resume' });
    await waitFor(session.actor, (snapshot) => snapshot.matches('connected'));
    return session;
  }

  it('is the recording of the answer that the pause cut short', async () => {
    const { actor, onTurnRecorded } = await resumeAtSecondQuestion();

    actor.send({ type: 'turns', turns: [QUESTION, ANSWER, QUESTION, ANSWER], isCoachSpeaking: true });

    expect(onTurnRecorded.mock.calls).toEqual([[3, [AUDIO.pcm]]]);
  });

  it('is saved without a resume once it has words', async () => {
    const { actor, onTurnRecorded } = await startLearnerTurn();
    actor.send(AUDIO);
    actor.send({ type: 'interim', text: 'me llamo' });

    actor.send({ type: 'pause' });

    expect(onTurnRecorded.mock.calls).toEqual([[1, [AUDIO.pcm]]]);
  });

  it('does not replace the recording of the previous answer', async () => {
    const { actor, onTurnRecorded } = await resumeAtSecondQuestion();

    actor.send({ type: 'turns', turns: [QUESTION, ANSWER], isCoachSpeaking: true });

    expect(onTurnRecorded).not.toHaveBeenCalled();
  });
});
