export * from './colors';
export * from './scheme';
export * from './spacing';
export * from './typography';
export * from './paints';
