export { runCleanups as default } from './cleanup';
