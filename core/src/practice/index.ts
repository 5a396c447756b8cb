export * from './interpret-practice-request';
export * from './labels';
