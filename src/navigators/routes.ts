import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StoredLocator } from '@formats/locator';

export type HomeTabParamList = {
  Library: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  /** `passage` is shown without replacing the stored reading position. */
  Reader: { bookId: string; passage?: StoredLocator };
  Tasks: undefined;
  About: undefined;
  Appearance: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
