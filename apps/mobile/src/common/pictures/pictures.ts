import type { Unit } from '@coach/content';
import pictureNames from './pictureNames.json';

export const AREA_PICTURES = pictureNames.areas;
export const GOAL_PICTURES = pictureNames.goals;

export function findPictureName(group: keyof typeof pictureNames, id: string): string | undefined {
  const names: Record<string, string> = pictureNames[group];
  return names[id];
}

/** A unit and its scene share a picture. */
export function findUnitPicture({ id, topic }: Unit): string | undefined {
  return findPictureName('scenes', id) ?? findPictureName('topics', topic);
}
