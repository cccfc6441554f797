export * from './colors';
export * from './geometry';
export * from './motion';
export * from './typography';
