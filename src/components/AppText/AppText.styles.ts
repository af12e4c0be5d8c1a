import { StyleSheet } from 'react-native';
import { typography } from '../../constants/tokens';

export const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
