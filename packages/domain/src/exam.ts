export const TIME_FRAMES = ['present', 'past', 'future', 'conditional'] as const;
export type TimeFrame = (typeof TIME_FRAMES)[number];
