export * from './console-palette';
export * from './phone-palette';
export * from './sizes';
