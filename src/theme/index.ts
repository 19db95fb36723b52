export * from './colors';
export * from './motion';
export * from './scales';
