import scenarios from '../data/scenarios.json';
import { listWordForms, matchesAnyCue } from './cues';
import { findDialogue } from './dialogues';
import { findKeyItems } from './exercises/coachContext';
import type { Dialogue } from './schemas';
import type { Scenario } from './speakingSchemas';

const GOAL_COUNT = 3;

/** The goals are three of the learner's lines, key phrases before others. Either of a line's two key words reaches it. */
function createDialogueScenario({ id, level, title, setting, partnerRole, lines }: Dialogue): Scenario {
  const learnerLines = lines.filter(({ speaker }) => speaker === 'learner');
  const goalLines = [...new Set([...learnerLines.filter(({ isKeyPhrase }) => isKeyPhrase), ...learnerLines])].slice(
    0,
    GOAL_COUNT,
  );
  return {
    id,
    level,
    learnerGoals: ['travel'],
    title,
    setting,
    coachRole: partnerRole.en,
    opening: lines[0]?.speaker === 'partner' ? lines[0].es : 'Hola, dígame.',
    goals: learnerLines
      .filter((line) => goalLines.includes(line))
      .map(({ es, en, pt }) => ({
        // A Spanish title would be the answer itself.
        title: { es: en, en, pt },
        example: { es, en, pt },
        cues: [es, ...findKeyItems(es, 2).map((item) => item.es)],
      })),
  };
}

export function listScenarios(): Scenario[] {
  return scenarios as Scenario[];
}

/** Every On the go dialogue is a scenario too, under its own id. */
export function findScenario(id: string): Scenario | undefined {
  const dialogue = findDialogue(id);
  return dialogue ? createDialogueScenario(dialogue) : listScenarios().find((scenario) => scenario.id === id);
}

export function listReachedGoalIndexes({ goals }: Scenario, learnerTexts: string[]): number[] {
  const turnForms = learnerTexts.map(listWordForms);
  return goals.flatMap(({ cues }, index) =>
    turnForms.some((wordForms) => matchesAnyCue(wordForms, cues)) ? index : [],
  );
}
