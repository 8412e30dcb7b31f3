export * from './days';
export * from './wording';
export * from './zones';
