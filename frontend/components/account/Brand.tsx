import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import chick from '@/assets/images/chick.webp';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { space } from '@/styles/theme';

export function Brand() {
  return (
    <Stack gap="sm" align="center" style={styles.brand}>
      <Image source={chick} accessibilityLabel="" style={styles.chick} />
      <Text role="heading" variant="display" color="rose" style={styles.name}>
        {useCommonText().appName}
      </Text>
      <Text variant="large" align="center">
        {useAccountText().signIn.tagline}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: '22%', paddingBottom: space.xxl, paddingHorizontal: space.xxl },
  chick: { width: 96, height: 96 },
  name: { fontSize: 44, lineHeight: 54 },
});
