export * from './amounts';
export * from './currencies';
export * from './parseAmount';
export * from './slider';
