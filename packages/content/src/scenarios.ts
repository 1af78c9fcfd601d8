import { findCharacter } from './cast';
import type { Scene } from './courseSchemas';
import { findScene } from './scenes';
import { findUnit, type Unit } from './units';
import scenarios from '../data/scenarios.json';
import { listClauseForms, matchesAnyCue } from './cues';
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
    portrait: 'coach',
    coachRole: partnerRole.en,
    opening: lines[0]?.speaker === 'partner' ? lines[0].es : 'Hola, dígame.',
    goals: lines.flatMap((line, index) => {
      if (!goalLines.includes(line)) return [];
      const { es, en, pt } = line;
      return {
        // A Spanish title would be the answer itself.
        title: { es: en, en, pt },
        prompt: lines.slice(0, index).findLast(({ speaker }) => speaker === 'partner')?.es,
        example: { es, en, pt },
        cues: [es, ...findKeyItems(es, 2).map((item) => item.es)],
      };
    }),
  };
}

export function listScenarios(): Scenario[] {
  return scenarios as Scenario[];
}

function createSceneScenario({ id, level, title }: Unit, { character, setting, turns }: Scene): Scenario {
  const goals = turns.flatMap(({ task, line, branches }) =>
    branches
      .slice(0, 1)
      .map(({ example }) => ({ title: task, prompt: line.es, example, cues: branches.flatMap(({ cues }) => cues) })),
  );
  return {
    id,
    level,
    learnerGoals: [],
    title,
    setting,
    portrait: character,
    coachRole: findCharacter(character)?.description ?? '',
    opening: turns[0]?.line.es ?? '',
    goals: goals.slice(0, GOAL_COUNT),
  };
}

/** Every On the go dialogue and every guided scene is a scenario too, under its own id. */
export function findScenario(id: string): Scenario | undefined {
  const unit = findUnit(id);
  const scene = unit && findScene(id);
  if (scene) return createSceneScenario(unit, scene);

  const dialogue = findDialogue(id);
  return dialogue ? createDialogueScenario(dialogue) : listScenarios().find((scenario) => scenario.id === id);
}

export function listReachedGoalIndexes({ goals }: Scenario, learnerTexts: string[]): number[] {
  const turnForms = learnerTexts.map(listClauseForms);
  return goals.flatMap(({ cues }, index) =>
    turnForms.some((wordForms) => matchesAnyCue(wordForms, cues)) ? index : [],
  );
}
