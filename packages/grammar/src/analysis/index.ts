// The vocabulary in which rules are written.
export * from './boundaries';
export * from './clauseStarts';
export * from './clauses';
export * from './copulas';
export * from './nounFeatures';
export * from './nounPhrases';
export * from './patterns';
export * from './predicates';
export * from './readings';
export * from './sentences';
export * from './subjects';
export * from './summary';
export * from './tagger';
export * from './taggingCues';
export * from './tags';
export * from './token';
export * from './verbs';
