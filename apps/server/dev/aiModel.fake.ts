import type { AIModel } from '../src/adapters/aiModel/aiModel';
import type { ChatFacts } from '../src/features/chat/prompt';

const FOLLOW_UP_QUESTIONS = [
  '¿Qué has hecho hoy?',
  '¿Cómo es tu barrio?',
  '¿Qué te gusta hacer los fines de semana?',
  '¿Adónde te gustaría viajar?',
];

function buildChatReply({ findings }: ChatFacts, turnIndex: number): string {
  const fixes = findings.map(({ fix }) => `«${fix}»`).join(', ');
  const opening = fixes ? `¡Casi! Fíjate en ${fixes}.` : '¡Muy bien!';
  return `${opening} ${FOLLOW_UP_QUESTIONS[turnIndex % FOLLOW_UP_QUESTIONS.length]}`;
}

/** Words a reply from the facts in the request. It understands nothing else of the learner's message. */
export function createStandInModel(): AIModel {
  return {
    async *streamText({ facts, messages }) {
      yield* buildChatReply(facts as ChatFacts, Math.floor(messages.length / 2)).split(/(?= )/);
    },
  };
}
