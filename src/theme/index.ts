export * from './libraryThemes';
export * from './tokens';
export * from './typography';
