export * from './amounts';
export * from './countries';
export * from './currencies';
export * from './parseAmount';
export * from './slider';
