import { randomUUID } from 'node:crypto';
import { applyFixes } from '@coach/domain';
import { expect, it } from 'vitest';
import { signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFakeModel } from '../../../test/fakes';

const TEXT = 'Vivo en Cork con mis dos hermanos. Me gusta mi casa. Tengo un bicicleta.';

async function setUpImprovement(original = 'Me gusta', replacement = 'Además, me encanta') {
  const reply = { suggestions: [{ original, replacement, kind: 'connector' }] };
  const client = await signIn(await createTestServer({ aiModel: createFakeModel('', { examImprovement: reply }) }));
  const request = { id: randomUUID(), questionId: 'exam-home-01', uiLang: 'en' };
  return {
    improveAnswer: (text = TEXT) => client.improveExamAnswer({ ...request, text }),
    countInteractions: async () => (await client.getEntitlements()).quotas.interactions.used,
  };
}

it("offers the model's change and the checker's correction", async () => {
  const { improveAnswer } = await setUpImprovement();

  const { text, changes } = await improveAnswer();

  expect(applyFixes(text, changes)).toBe(
    'Vivo en Cork con mis dos hermanos. Además, me encanta mi casa. Tengo una bicicleta.',
  );
});

it('offers no fix that is a guess', async () => {
  const { improveAnswer } = await setUpImprovement();

  expect((await improveAnswer('Me gusta mi casa. Los libro.')).changes).toMatchObject([{ kind: 'connector' }]);
});

it('finds the quoted words after a longer word that holds them', async () => {
  const { improveAnswer } = await setUpImprovement('casa', 'casa nueva');

  const { text, changes } = await improveAnswer('Me gustan las casas y vivo en una casa.');

  expect(applyFixes(text, changes)).toBe('Me gustan las casas y vivo en una casa nueva.');
});

it('charges a repeated request once', async () => {
  const { improveAnswer, countInteractions } = await setUpImprovement();

  await improveAnswer();
  await improveAnswer();

  expect(await countInteractions()).toBe(1);
});

it.each([
  ['changes a place', 'en Cork', 'en Madrid'],
  ['changes a number', 'dos hermanos', 'tres hermanos'],
  ['adds a relative', 'con mis', 'con mi abuela y mis'],
  ['adds a negation', 'Me gusta', 'No me gusta'],
  ['has an error', 'mi casa', 'mi casa bonito'],
  ["is far above the learner's level", 'mi casa', 'mi hipoteca'],
  ['quotes other text', 'mi piso', 'mi casa'],
  ['splits a word', 'cas', 'mes'],
])('refuses a change that %s', async (_, original, replacement) => {
  const { improveAnswer } = await setUpImprovement(original, replacement);

  await expect(improveAnswer()).rejects.toMatchObject({ code: 'coach_unavailable' });
});

it('charges nothing when no change is valid', async () => {
  const { improveAnswer, countInteractions } = await setUpImprovement('en Cork', 'en Madrid');

  await Promise.allSettled([improveAnswer()]);

  expect(await countInteractions()).toBe(0);
});

it('answers a disclosure with the support reply', async () => {
  const { improveAnswer } = await setUpImprovement();

  expect(await improveAnswer('A veces quiero morirme.')).toMatchObject({
    changes: [],
    supportReply: expect.any(String),
  });
});
