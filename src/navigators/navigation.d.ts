import type { RootStackParamList } from './routes';

// Gives useNavigation the app's route types.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
