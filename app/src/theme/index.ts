export * from './colors';
export * from './metrics';
export * from './ThemeProvider';
export * from './useIsCompactLayout';
