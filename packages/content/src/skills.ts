// A separate entry point: the server hands out skill tasks, so they stay out of the phone's bundle.
import a1 from '../data/skills/a1.json';
import a2 from '../data/skills/a2.json';
import b1 from '../data/skills/b1.json';
import b2 from '../data/skills/b2.json';
import { createLevelData } from './levelData';
import type { SkillTask } from './schemas';

export const { listByLevel: listSkillTasks, findById: findSkillTask } = createLevelData<SkillTask>({
  A1: () => a1,
  A2: () => a2,
  B1: () => b1,
  B2: () => b2,
});
