import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { LabelList } from './components/labels/LabelList';
import { LabelMenu } from './components/labels/LabelMenu';

export function TagsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={getMessage('shelves.tag.title')} />
      <LabelList
        kind="tag"
        renderLabel={label => (
          <View key={label.id} style={styles.row}>
            <View style={styles.tag}>
              <ListRow
                icon="tag-outline"
                tone="accent"
                title={label.name}
                description={getMessage('library.bookCount', { count: label.bookCount })}
                onPress={() => navigation.navigate('Shelf', { type: 'label', label })}
              />
            </View>
            <LabelMenu label={label} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  tag: { flex: 1 },
});
