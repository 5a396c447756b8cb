export * from './location-fix';
export * from './motion-state';
