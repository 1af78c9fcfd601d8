export const UI_LANGS = ['en', 'es', 'pt'] as const;
export type UiLang = (typeof UI_LANGS)[number];

export const LEVELS = ['A1', 'A2', 'B1', 'B2'] as const;
export type Level = (typeof LEVELS)[number];

export const GOALS = ['travel', 'work', 'exam', 'general'] as const;
export type Goal = (typeof GOALS)[number];

export const VARIETIES = ['spain', 'latinAmerica'] as const;
export type Variety = (typeof VARIETIES)[number];
