import { listExamQuestions } from '@coach/content';
import { listReportBlocks } from './reportText';

it('prints an error with two plausible fixes as it was said', () => {
  const [question] = listExamQuestions();
  const guess = { start: 0, end: 9, fix: 'Los libros', alternatives: ['El libro'], message: '' };
  const answer = {
    prompt: { kind: 'question', id: question.id, text: question.es },
    turns: [{ text: 'Los libro.', corrections: [guess] }],
    points: [],
    usedTimeFrames: [],
  };
  const report = { rolePlayMark: null, criteria: [], tips: [], answers: [answer] };

  expect(listReportBlocks(report, (key) => key, 'en')).toContainEqual(['p', 'Los libro.']);
});
