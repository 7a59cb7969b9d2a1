import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  return (
    <View style={[styles.tile, getTint(tone)]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
