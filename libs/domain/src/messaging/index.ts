export * from './match-ranges';
export * from './message-body';
export * from './presence';
export * from './read-only';
