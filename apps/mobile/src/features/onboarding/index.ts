export { LaunchFailureScreen } from './screens/LaunchFailureScreen';
export { LaunchScreen } from './screens/LaunchScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
