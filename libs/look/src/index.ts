export * from './avatar';
export * from './console-palette';
export * from './mark';
export * from './phone-palette';
export * from './sizes';
