import { StyleSheet } from 'react-native';
import { typography } from '../../constants/tokens';

export const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
