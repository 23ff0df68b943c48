import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@components/Icon';
import { SecondaryText, SerifTitle } from '@components/Typography';
import type { Peer } from '@platform/localNetwork';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

/** `peer` is null until the server has opened. */
export function OwnPeerHeader({ peer }: { peer: Peer | null }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.ring, styles.outerRing, { backgroundColor: colors.card }]}>
        <View style={[styles.ring, { backgroundColor: colors.primaryContainer }]}>
          <View style={[styles.ring, { backgroundColor: colors.primary }]}>
            <Icon name="access-point" size={36} color={colors.onPrimary} />
          </View>
        </View>
      </View>
      <SecondaryText>{getMessage('nearby.visibleAs')}</SecondaryText>
      <SerifTitle testID="own-name" variant="headlineSmall" style={styles.name}>
        {peer?.name ?? getMessage('nearby.starting')}
      </SerifTitle>
      <Text testID="own-address" selectable variant="labelLarge" style={{ color: colors.primary }}>
        {peer?.address ?? ' '}
      </Text>
      <SecondaryText style={styles.intro}>{getMessage('nearby.intro')}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  ring: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  outerRing: { marginBottom: SPACING.md },
  name: { textAlign: 'center' },
  intro: { maxWidth: 320, marginTop: SPACING.md, textAlign: 'center' },
});
