export * from './allowedDates';
export * from './fit';
export * from './problems';
export * from './route';
export * from './schemas';
export * from './today';
export * from './wording';
