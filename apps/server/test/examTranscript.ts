import { analyzeAnswers } from '../src/features/exam/answers';
import { buildReport } from '../src/features/exam/report';

/** Scores spoken answers. An answer with no durationSeconds is spoken at 100 words a minute. */
export async function scoreAnswers(dependencies, answers, examLevel = 'higher') {
  const turns = answers.flatMap(({ text, durationSeconds = 0.6 * text.split(' ').length, pauseCount = 1 }, index) => [
    { speaker: 'coach', text: '', prompt: { index, kind: 'question' } },
    ...(text ? [{ speaker: 'learner', text, timing: { durationMs: 1000 * durationSeconds, pauseCount } }] : []),
  ]);
  const prompts = answers.map(({ questionId, rolePlayId, turnIndex }) => ({
    text: '',
    questionId,
    rolePlayId,
    turnIndex,
  }));
  return buildReport(dependencies, await analyzeAnswers(dependencies, prompts, turns, { uiLang: 'en' }), examLevel);
}
