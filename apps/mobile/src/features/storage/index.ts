export { MediaStorageScreen } from './screens/MediaStorageScreen';
