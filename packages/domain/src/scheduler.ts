export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export interface Schedule {
  intervalDays: number;
  /** An integer because 25 * 2.2 is 55.00000000000001 in floating point. */
  easePercent: number;
  lapses: number;
}

export const NEW_CARD_SCHEDULE: Schedule = { intervalDays: 1, easePercent: 250, lapses: 0 };

const MAX_INTERVAL_DAYS = 36_500;
const MIN_EASE_PERCENT = 130;

function roundInterval(intervalDays: number): number {
  return Math.min(Math.ceil(intervalDays), MAX_INTERVAL_DAYS);
}

export function applyGrade({ intervalDays, easePercent, lapses }: Schedule, grade: Grade): Schedule {
  switch (grade) {
    case 'again':
      return { intervalDays: 1, easePercent: Math.max(easePercent - 20, MIN_EASE_PERCENT), lapses: lapses + 1 };
    case 'hard':
      return { intervalDays: roundInterval((intervalDays * 120) / 100), easePercent, lapses };
    case 'good':
      return { intervalDays: roundInterval((intervalDays * easePercent) / 100), easePercent, lapses };
    case 'easy':
      return {
        intervalDays: roundInterval((intervalDays * easePercent * 130) / 10_000),
        easePercent: easePercent + 15,
        lapses,
      };
  }
}
