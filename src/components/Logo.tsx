import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

export function Logo(): ReactNode {
  return <Image aria-hidden source={require('../../assets/splash-icon.png')} style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64 } });
