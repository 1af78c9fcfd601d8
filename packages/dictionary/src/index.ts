export * from './entries';
export * from './senses';
