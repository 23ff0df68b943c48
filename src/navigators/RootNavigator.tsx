import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { AssistantEndpointScreen } from '@screens/assistant/AssistantEndpointScreen';
import { AssistantSettingsScreen } from '@screens/assistant/AssistantSettingsScreen';
import { BackupScreen } from '@screens/backup/BackupScreen';
import { BookDetailScreen } from '@screens/book/BookDetailScreen';
import { EditBookScreen } from '@screens/book/EditBookScreen';
import { FetchMetadataScreen } from '@screens/book/FetchMetadataScreen';
import { CatalogEditorScreen } from '@screens/catalogs/CatalogEditorScreen';
import { CatalogScreen } from '@screens/catalogs/CatalogScreen';
import { FeedItemScreen } from '@screens/feeds/FeedItemScreen';
import { ManageFeedsScreen } from '@screens/feeds/ManageFeedsScreen';
import { EditFlashcardScreen } from '@screens/flashcards/EditFlashcardScreen';
import { ReviewScreen } from '@screens/flashcards/ReviewScreen';
import { HardcoverLinkScreen } from '@screens/hardcover/HardcoverLinkScreen';
import { HardcoverScreen } from '@screens/hardcover/HardcoverScreen';
import { IncomingFileReceiver } from '@screens/import/IncomingFileReceiver';
import { LanguagePacksScreen } from '@screens/languagePacks/LanguagePacksScreen';
import { AddBooksScreen } from '@screens/library/AddBooksScreen';
import { ShelfScreen } from '@screens/library/ShelfScreen';
import { SmartShelfEditorScreen } from '@screens/library/SmartShelfEditorScreen';
import { TagsScreen } from '@screens/library/TagsScreen';
import { LockSettingsScreen } from '@screens/lock/LockSettingsScreen';
import { AboutScreen } from '@screens/more/AboutScreen';
import { NearbyBookScreen } from '@screens/nearby/NearbyBookScreen';
import { NearbyScreen } from '@screens/nearby/NearbyScreen';
import { QuoteCardScreen } from '@screens/quoteCard/QuoteCardScreen';
import { ReaderScreen } from '@screens/reader/ReaderScreen';
import { AppearanceScreen } from '@screens/settings/AppearanceScreen';
import { PrivacyScreen } from '@screens/settings/PrivacyScreen';
import { SyncAccountScreen } from '@screens/sync/SyncAccountScreen';
import { SyncScreen } from '@screens/sync/SyncScreen';
import { TasksScreen } from '@screens/tasks/TasksScreen';
import { YearReviewScreen } from '@screens/yearReview/YearReviewScreen';
import { useAppTheme, type AppTheme } from '@theme/appTheme';

import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.surface,
      card: colors.bar,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      {/* Sheets and dialogs render here, so that they can use services and navigation. */}
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen
            name="Reader"
            component={ReaderScreen}
            // On iOS 26 the back swipe would otherwise start anywhere and take over page turns.
            options={{ animation: 'fade', fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="BookDetail" component={BookDetailScreen} />
          <Stack.Screen name="EditBook" component={EditBookScreen} />
          <Stack.Screen name="FetchMetadata" component={FetchMetadataScreen} />
          <Stack.Screen name="Shelf" component={ShelfScreen} />
          <Stack.Screen name="AddBooks" component={AddBooksScreen} />
          <Stack.Screen name="SmartShelfEditor" component={SmartShelfEditorScreen} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="Tasks" component={TasksScreen} />
          <Stack.Screen name="QuoteCard" component={QuoteCardScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="EditFlashcard" component={EditFlashcardScreen} />
          <Stack.Screen name="YearReview" component={YearReviewScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Hardcover" component={HardcoverScreen} />
          <Stack.Screen name="HardcoverLink" component={HardcoverLinkScreen} />
          <Stack.Screen name="AssistantSettings" component={AssistantSettingsScreen} />
          <Stack.Screen name="AssistantEndpoint" component={AssistantEndpointScreen} />
          <Stack.Screen name="LanguagePacks" component={LanguagePacksScreen} />
          <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
          <Stack.Screen name="Nearby" component={NearbyScreen} />
          <Stack.Screen name="NearbyBook" component={NearbyBookScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Catalog" component={CatalogScreen} />
          <Stack.Screen name="CatalogEditor" component={CatalogEditorScreen} />
          <Stack.Screen name="FeedItem" component={FeedItemScreen} />
          <Stack.Screen name="ManageFeeds" component={ManageFeedsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="SyncAccount" component={SyncAccountScreen} />
        </Stack.Navigator>
        <IncomingFileReceiver />
      </Portal.Host>
    </NavigationContainer>
  );
}
