import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CatalogSource } from '@database/queries/catalogs';
import type { Label } from '@database/queries/labels';
import type { SmartShelf } from '@database/queries/smartShelves';
import type { StoredLocator } from '@formats/locator';

export type LibraryTabParamList = {
  All: undefined;
  Collections: undefined;
  SmartShelves: undefined;
  ReadLater: undefined;
};

export type ShelfParams =
  | { type: 'label'; label: Label }
  | { type: 'smart'; shelfId: string }
  | { type: 'series'; series: string }
  | { type: 'search'; query: string };

export type HomeTabParamList = {
  Library: NavigatorScreenParams<LibraryTabParamList> | undefined;
  Notes: undefined;
  Discover: { tab: 'Catalogs' | 'Feeds' } | undefined;
  Stats: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  /**
   * `passage` is shown without replacing the stored reading position. `bookId` is null only while
   * the screen is preloaded and empty.
   */
  Reader: { bookId: string | null; passage?: StoredLocator };
  BookDetail: { bookId: string };
  EditBook: { bookId: string };
  FetchMetadata: { bookId: string };
  Shelf: ShelfParams;
  AddBooks: { labelId: string };
  /** Without `shelf`, it creates one. */
  SmartShelfEditor: { shelf?: SmartShelf };
  Tags: undefined;
  Tasks: undefined;
  QuoteCard: { text: string; bookTitle: string; bookAuthor: string };
  Review: undefined;
  EditFlashcard: { flashcardId: string };
  YearReview: { year: number };
  /** Without `page`, it shows the catalog's root. */
  Catalog: { source: CatalogSource; page?: { title: string; url: string } };
  /** Without `source`, it adds one. */
  CatalogEditor: { source?: CatalogSource };
  FeedItem: { itemId: number };
  ManageFeeds: undefined;
  About: undefined;
  Appearance: undefined;
  AssistantSettings: undefined;
  /** With `shouldEnable`, saving also turns the endpoint on. */
  AssistantEndpoint: { shouldEnable: boolean };
  LanguagePacks: undefined;
  Hardcover: undefined;
  HardcoverLink: { bookId: string };
  LockSettings: undefined;
  Nearby: { bookId: string } | undefined;
  NearbyBook: undefined;
  Privacy: undefined;
  Backup: undefined;
  Sync: undefined;
  SyncAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
