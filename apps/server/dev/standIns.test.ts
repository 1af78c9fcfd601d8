import { expect, it } from 'vitest';
import { startSession } from '../test/liveClient';
import { createStandInModel } from './aiModel.fake';
import { createStandInTranscriber } from './transcriber.fake';

it('follows a scene, with one typical error', async () => {
  const { socket } = await startSession([], { transcriber: createStandInTranscriber(), aiModel: createStandInModel() });

  socket.sendAudio(600, 1200);

  expect((await socket.waitForTurns()).map(({ text }) => text)).toEqual([
    '¡Buenas tardes! ¿Qué quiere comer?',
    'para mí el paella por favor',
    '¿Y para beber?',
  ]);
});
