import type { Endpoints } from '../endpoint';
import { adEndpoints } from './ads';
import { boardEndpoints } from './board';
import { gameEndpoints } from './games';
import { homeworkEndpoints } from './homework';
import { membershipEndpoints } from './membership';
import { quizEndpoints } from './quizzes';
import { resourceEndpoints } from './resources';
import { rolePlayEndpoints } from './rolePlays';
import { teachingEndpoints } from './teaching';

export * from './ads';
export * from './board';
export * from './fields';
export * from './games';
export * from './homework';
export * from './membership';
export * from './quizzes';
export * from './resources';
export * from './rolePlays';
export * from './subscribeToSocket';
export * from './teaching';

export const classEndpoints = {
  ...adEndpoints,
  ...boardEndpoints,
  ...gameEndpoints,
  ...homeworkEndpoints,
  ...membershipEndpoints,
  ...quizEndpoints,
  ...resourceEndpoints,
  ...rolePlayEndpoints,
  ...teachingEndpoints,
} satisfies Endpoints;
