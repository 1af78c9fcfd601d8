export * from './exam';
export * from './fluency';
