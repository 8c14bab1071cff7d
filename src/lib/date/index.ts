export * from './duration';
export * from './formatter';
export * from './plainDate';
export * from './zone';
