export { removeVideoMetadata } from './removeVideoMetadata';
