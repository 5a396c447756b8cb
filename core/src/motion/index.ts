export * from './location-fix';
