export { StarredScreen } from './screens/StarredScreen';
