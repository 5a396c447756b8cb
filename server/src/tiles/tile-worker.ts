export { createTileRenderer as createTaskHandler } from './render/tile-renderer';
