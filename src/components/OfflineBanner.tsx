import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useIsOnline } from '@hooks/useIsOnline';
import { usePreferenceField } from '@hooks/usePreferences';
import { PRIVACY_PREFERENCES } from '@services/preferences/privacyPreferences';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { Icon } from './Icon';

/** Belongs under the header of a screen that needs the network. It renders nothing while online. */
export function OfflineBanner({ detail }: { detail?: string }): ReactElement | null {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const isBlocked = usePreferenceField(PRIVACY_PREFERENCES, 'isNetworkBlocked');

  if (isOnline && !isBlocked) {
    return null;
  }
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.secondaryContainer }]}>
      <Icon name="cloud-off-outline" size={20} color={colors.onSecondaryContainer} />
      <Text variant="labelLarge" style={{ color: colors.onSecondaryContainer }}>
        {getMessage(`network.errors.${isBlocked ? 'blocked' : 'offline'}.title`)}
      </Text>
      {!!detail && (
        <Text variant="bodySmall" style={{ color: colors.onSecondaryContainer }}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
