import { findGlosses } from '@coach/content';
import { LEVELS, type Level } from '@coach/domain';
import type { AIModel, ModelRequest } from '../src/adapters/aiModel/aiModel';
import type { Finding } from '../src/features/prompts/facts';
import type { ReferenceFacts } from '../src/features/prompts/referenceFacts';

const FOLLOW_UP_QUESTIONS = [
  '¿Qué has hecho hoy?',
  '¿Cómo es tu barrio?',
  '¿Qué te gusta hacer los fines de semana?',
  '¿Adónde te gustaría viajar?',
];

type Facts = Partial<ReferenceFacts> & {
  findings?: Finding[];
  level?: Level;
  openGoals?: string[];
  suggestedLine?: string;
  yourOpeningLine?: string;
};

function continueScene({ openGoals = [], suggestedLine, yourOpeningLine = '' }: Facts): string {
  return openGoals.length > 0 ? (suggestedLine ?? yourOpeningLine) : 'Muy bien, eso es todo. ¡Hasta pronto!';
}

function describeFindings({ findings = [] }: Facts): string {
  const fixes = findings.map(({ fix }) => `«${fix}»`).join(', ');
  return fixes ? `¡Casi! Fíjate en ${fixes}.` : '¡Muy bien!';
}

function describeReferences({ notes = [], verbs = [], words = [] }: Facts): string {
  return [
    ...words.slice(0, 2).map(({ es, meaning }) => `${es}: ${meaning}.`),
    ...verbs
      .slice(0, 1)
      .flatMap(({ infinitive, tenses }) =>
        Object.entries(tenses).map(
          ([tense, forms]) => `${infinitive}, ${tense.replace(/[A-Z]/g, ' $&').toLowerCase()}: ${forms}.`,
        ),
      ),
    ...notes.slice(0, 1).map(({ text }) => text),
  ].join('\n');
}

function translateWordByWord(text: string): string {
  return text.replace(/\p{L}+/gu, (word) => findGlosses(word)[0]?.entry.en.split(/[;(]/)[0] ?? word);
}

/** Keeps more of the story's own sentences at each level. */
function shortenStory(story: string, { level = 'A1' }: Facts): string {
  const [title, ...sentences] = story.split(/\n+|(?<=\.) /);
  const paragraphs = [sentences.slice(0, 3), sentences.slice(3, 3 + LEVELS.indexOf(level))];
  return JSON.stringify({ title, paragraphs: paragraphs.map((paragraph) => paragraph.join(' ')) });
}

/** Puts a connector before the second and third sentences, or an opinion before a lone one. */
function suggestOpeners(answer: string): string {
  const [firstSentence = '', ...sentences] = answer.split(/(?<=[.!?])\s+/);
  const buildSuggestion = (sentence: string, opener: string, kind: string): object => {
    const original = sentence.split(' ', 2).join(' ');
    return { original, replacement: `${opener} ${original.charAt(0).toLowerCase()}${original.slice(1)}`, kind };
  };
  const suggestions = sentences
    .slice(0, 2)
    .map((sentence, index) => buildSuggestion(sentence, index === 0 ? 'Además,' : 'Por otro lado,', 'connector'));
  return JSON.stringify({
    suggestions: suggestions.length > 0 ? suggestions : [buildSuggestion(firstSentence, 'La verdad es que', 'opinion')],
  });
}

function buildReply({ task, facts, messages }: ModelRequest<Facts>): string {
  const followUpQuestion = FOLLOW_UP_QUESTIONS[Math.floor(messages.length / 2) % FOLLOW_UP_QUESTIONS.length];
  switch (task) {
    case 'chat':
      return (!facts.findings?.length && describeReferences(facts)) || `${describeFindings(facts)} ${followUpQuestion}`;
    case 'liveReply':
      return continueScene(facts);
    case 'translation':
      return translateWordByWord(messages.at(-1)?.content ?? '');
    case 'newsRetelling':
      return shortenStory(messages.at(-1)?.content ?? '', facts);
    case 'writingComment':
      return describeFindings(facts);
    case 'examImprovement':
      return suggestOpeners(messages.at(-1)?.content ?? '');
    case 'tip':
      return describeReferences(facts);
    case 'example':
      return facts.words?.[0]?.example ?? facts.notes?.[0]?.example ?? describeReferences(facts);
    default:
      // No schema accepts this, so the feature goes on as it does when a model fails.
      return '{}';
  }
}

/** Words a reply from the facts in the request. It understands nothing else of the learner's message. */
export function createStandInModel(): AIModel {
  return {
    async *streamText(request) {
      yield* buildReply(request).split(/(?= )/);
    },
  };
}
