import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radius } from '../theme';
import { getInitials } from '../utils/names';
import { AppText } from './AppText';

function getAvatarColor(name: string): string | undefined {
  const sum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatarColors[sum % avatarColors.length];
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const fontSize = Math.round(size * 0.36);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
