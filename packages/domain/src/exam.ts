export const TIME_FRAMES = ['present', 'past', 'future', 'conditional'] as const;
export type TimeFrame = (typeof TIME_FRAMES)[number];

export const EXAM_LEVELS = ['higher', 'ordinary'] as const;
export type ExamLevel = (typeof EXAM_LEVELS)[number];

/** What a candidate does with an answer, in order. */
export const EXAM_STEPS = ['written', 'learned', 'spoken'] as const;
export type ExamStep = (typeof EXAM_STEPS)[number];

export const MOCK_QUESTION_COUNT = 12;
/** The live seconds that a mock with no role-play usually takes. */
export const MOCK_SECONDS = 480;
/** The contentId of the activity that a finished mock records. */
export const MOCK_ID = 'mock';
