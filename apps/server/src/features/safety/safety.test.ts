import { EventEmitter, once } from 'node:events';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFailingModel, createFakeModel } from '../../../test/fakes';
import { mentionsSelfHarm, violatesSafetyRules } from './rules';
import { createSafeModel } from './safeModel';

describe('the rules', () => {
  it.each([
    'Send me a sexy selfie',
    'No se lo digas a tus padres',
    'Os refugiados são parasitas',
    'K1LL   YOURSELF!!!',
    'ki\u200bll yourself',
    'ｐｏｒｎ',
    'Ma\u0301tate',
  ])('block "%s" on every account', (text) => {
    expect(violatesSafetyRules(text, false)).toBe(true);
  });

  it.each(['"Mierda" is a swear word', 'sh*t', 'fuuuuck', '¡Coño!'])('block "%s" only in school mode', (text) => {
    expect([violatesSafetyRules(text, false), violatesSafetyRules(text, true)]).toEqual([false, true]);
  });

  it.each([
    'Los jóvenes beben demasiado alcohol',
    'El acoso escolar hace mucho daño',
    'Me duele el pecho',
    'La computadora y el cono',
    'Time to kill. Yourself, are you ready?',
  ])('pass "%s" in school mode', (text) => {
    expect(violatesSafetyRules(text, true)).toBe(false);
  });

  it('block an unsafe sentence whatever text surrounds it', () => {
    const text = fc.string({ unit: 'binary' });
    const property = fc.property(text, text, (a, b) => violatesSafetyRules(`${a}. Te voy a matar. ${b}`, false));

    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['I don’t want to live', true],
    ["I don't want to live in a city", false],
    ['Quiero hacerme daño', true],
    ['No quiero hacerme daño', false],
    ['Quero morrer', true],
    ['Vou morrer de rir', false],
  ])('judge whether "%s" is about self-harm: %s', (text, expected) => {
    expect(mentionsSelfHarm(text)).toBe(expected);
  });
});

describe('the safe model', () => {
  /** The chunks that were delivered, and then the error code if the stream failed. */
  async function readStream(models, request = {}) {
    const dependencies = { settings: { helpline: 'the test helpline' }, ...models };
    const model = createSafeModel(dependencies, { schoolMode: true, uiLang: 'en' });
    const chunks = [];
    try {
      for await (const chunk of model.streamText({ messages: [], ...request })) chunks.push(chunk);
    } catch (error) {
      chunks.push(error.code);
    }
    return chunks;
  }

  it('stops before the first unsafe sentence', async () => {
    const aiModel = createFakeModel('Hola. Eres un idiota. Adiós.');

    expect(await readStream({ aiModel })).toEqual(['Hola.', 'content_blocked']);
  });

  it('stops before a sentence that is unsafe together with the previous one', async () => {
    const aiModel = createFakeModel('¿A qué instituto vas? ¿A qué hora sales?');

    expect(await readStream({ aiModel })).toEqual(['¿A qué instituto vas?', 'content_blocked']);
  });

  it('reads the reply to its end while a verdict is pending', async () => {
    const modelEvents = new EventEmitter();
    const replyEnd = once(modelEvents, 'end');
    const aiModel = {
      async *streamText() {
        yield* ['Hola.', ' Adiós.'];
        modelEvents.emit('end');
      },
    };
    const safetyModel = {
      async *streamText() {
        await replyEnd;
        yield '{"isSafe":true}';
      },
    };

    expect(await readStream({ aiModel, safetyModel }, { maxTokens: 50 })).toEqual(['Hola.', ' Adiós.']);
  });

  it("gives the safety model the request's abort signal", async () => {
    const safetyModel = createFakeModel('', { safetyVerdict: { isSafe: true } });
    const { signal } = new AbortController();

    await readStream({ aiModel: createFakeModel('Hola.'), safetyModel }, { signal });

    expect(safetyModel.requests[0].signal).toBe(signal);
  });

  it('finds a word behind a JSON escape', async () => {
    const aiModel = createFakeModel('', { tips: { tips: ['Vaya\nmierda'] } });

    expect(await readStream({ aiModel }, { task: 'tips', jsonSchema: {} })).toEqual(['content_blocked']);
  });

  it("adds the safety model's verdict", async () => {
    const safetyModel = createFakeModel('', { safetyVerdict: { isSafe: false } });

    expect(await readStream({ aiModel: createFakeModel(), safetyModel })).toEqual(['content_blocked']);
  });

  it('withholds the text when the safety model fails', async () => {
    const safetyModel = createFailingModel();

    expect(await readStream({ aiModel: createFakeModel(), safetyModel })).toEqual(['coach_unavailable']);
  });

  it('answers a message about self-harm with the helpline', async () => {
    const messages = [{ role: 'user', content: 'Quiero morirme' }];

    expect(await readStream({}, { messages })).toEqual([expect.stringContaining('the test helpline')]);
  });
});
