export * from './learner';
export * from './mistakePatterns';
