import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button/Button';
import { styles } from './Screen.styles';

export function BackButton({ label }: { label: string }) {
  const navigation = useNavigation();

  function handlePress() {
    // A second tap can arrive during the closing transition.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Button
      label={label}
      variant="header"
      style={styles.backButton}
      onPress={handlePress}
    />
  );
}
