export * from './draft';
export * from './schedule';
export * from './schema';
export * from './submission';
export * from './values';
