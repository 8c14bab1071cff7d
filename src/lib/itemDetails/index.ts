export * from './guests';
export * from './permissions';
export * from './times';
