export type * from './account';
export type * from './group';
export type * from './item';
export type * from './settings';
export type * from './time';
