import { randomUUID } from 'node:crypto';
import { listExamQuestions } from '@coach/content';
import { listSkillTasks } from '@coach/content/skills';
import { insertImprovement } from '../src/features/exam/queries';
import { createChatMessage } from './client';
import { createTestImage } from './fakes';

export const CONTENT_IDS = {
  ...Object.fromEntries(listSkillTasks('A1').map(({ type, id }) => [type, id])),
  item: 'perro',
  note: 'note-ser-estar',
  scenario: 'scenario-restaurant-order',
  examQuestion: listExamQuestions()[0].id,
};

/** Uses each server feature once with text, and returns the ids of the records. */
export async function populateAccount(server, client, text: string) {
  const message = createChatMessage(text);
  const { id, localDate } = message;
  const examId = randomUUID();
  await client.sync({
    cursor: 0,
    events: [{ id, localDate, occurredAt: 1, type: 'contentReported', contentId: 'perro', comment: text }],
  });
  await client.sendChatMessage(message);
  await client.submitWriting({ ...message, taskId: CONTENT_IDS.writing });
  await client.requestPicture({ itemId: CONTENT_IDS.item });
  await client.createLiveSession({ id, localDate, scenarioId: CONTENT_IDS.scenario });
  await client.createExamAttempt({
    id: examId,
    localDate,
    mode: 'single',
    contentId: CONTENT_IDS.examQuestion,
    examLevel: 'higher',
  });

  await insertImprovement(server.database, client.userId, id, { text, changes: [] });
  const turns = [
    { speaker: 'coach', text: 'Hola.', prompt: { index: 0, kind: 'question' } },
    { speaker: 'learner', text },
  ];
  await server.database
    .updateTable('liveSessions')
    .set({ turns: JSON.stringify(turns) })
    .where('userId', '=', client.userId)
    .execute();
  const photo = await client.uploadPhoto({ base64: (await createTestImage().png().toBuffer()).toString('base64') });
  return { id, examId, photoId: photo.id };
}
