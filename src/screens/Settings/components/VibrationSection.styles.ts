import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/colors';
import { radii } from '../../../constants/tokens';

export const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
