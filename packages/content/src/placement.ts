import type { Level } from '@coach/domain';
import questions from '../data/placement.json';
import { shuffleList, type Random } from './random';
import type { PlacementQuestion } from './schemas';

export function pickPlacementQuestion(level: Level, askedIds: string[], random: Random): PlacementQuestion {
  const candidates = (questions as PlacementQuestion[]).filter(
    (question) => question.level === level && !askedIds.includes(question.id),
  );
  const [question] = shuffleList(candidates, random);
  if (!question) throw new Error(`No placement question is left at level ${level}`);
  return question;
}
