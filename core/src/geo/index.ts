export * from './bounds';
export * from './coordinate';
export * from './path';
export * from './polyline';
export * from './simplify';
export * from './speed';
export * from './tile';
