export * from './cues';
export * from './scenarios';
export type * from './speakingSchemas';
