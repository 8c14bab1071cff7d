export * from './draft';
export * from './schedule';
export * from './submission';
export * from './validation';
export * from './values';
