import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { Icon } from '@components/Icon';
import { OverflowMenu } from '@components/OverflowMenu';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { CatalogSource } from '@database/queries/catalogs';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

export function SourceCard({ source }: { source: CatalogSource }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: removeSource } = useMutation({ mutationFn: useServices().catalogs.removeSource });
  const { name } = source;

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable onPress={() => navigation.navigate('Catalog', { source })} style={styles.button}>
        <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
          <Icon name="library-outline" color={colors.onPrimaryContainer} />
        </View>
        <View style={styles.text}>
          <SerifTitle variant="titleMedium" numberOfLines={2}>
            {name}
          </SerifTitle>
          <SecondaryText numberOfLines={1}>
            {getMessage(`catalogs.kinds.${source.kind}`)} · {new URL(source.origin).host}
          </SecondaryText>
        </View>
      </Touchable>
      <OverflowMenu
        label={getMessage('catalogs.options', { name })}
        items={[
          {
            title: getMessage('catalogs.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('CatalogEditor', { source }),
          },
          {
            title: getMessage('discover.remove'),
            icon: 'trash-can-outline',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={getMessage('discover.removeTitle', { name })}
          message={getMessage('catalogs.removeMessage')}
          confirmLabel={getMessage('discover.remove')}
          isDestructive
          onConfirm={() => removeSource(source.id)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  icon: { padding: SPACING.md, borderRadius: RADIUS.pill },
  text: { flex: 1 },
});
