import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText/AppText';
import { IconButton } from '../../../components/Button/IconButton';
import { colors } from '../../../constants/colors';
import { TIMER_LIMIT_HINT } from '../../../constants/messages';
import { sharedStyles } from '../../../constants/sharedStyles';
import { styles } from './AddButton.styles';

interface AddButtonProps {
  isAtLimit: boolean;
  onPress: () => void;
}

/** Floats over the list, or at the limit docks below it beside the hint. */
export function AddButton({ isAtLimit, onPress }: AddButtonProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        isAtLimit ? styles.docked : styles.floating,
        { marginBottom: bottom },
      ]}
    >
      {isAtLimit && (
        <AppText
          variant="caption"
          color={colors.secondaryText}
          style={sharedStyles.fill}
        >
          {TIMER_LIMIT_HINT}
        </AppText>
      )}
      <IconButton
        label="New timer"
        icon={Plus}
        iconSize={28}
        variant="primary"
        disabled={isAtLimit}
        style={!isAtLimit && styles.floatingButton}
        onPress={onPress}
      />
    </View>
  );
}
