import type { RootStackParamList } from './routes';

// Gives `useNavigation()` the app's route names without a type argument.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
