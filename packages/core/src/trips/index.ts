export * from './fit';
export * from './problems';
export * from './schemas';
export * from './today';
export * from './wording';
