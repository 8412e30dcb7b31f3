export * from './budgetAdvice';
export * from './dropMessage';
export * from './edit';
export * from './judge';
export * from './room';
export * from './schemas';
export * from './status';
