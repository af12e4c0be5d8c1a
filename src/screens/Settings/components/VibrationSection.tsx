import Vibrate from 'lucide-react-native/icons/vibrate';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Touchable } from '../../../components/Button/Touchable';
import { SectionCard } from '../../../components/SectionCard/SectionCard';
import { sharedStyles } from '../../../constants/sharedStyles';
import { styles } from './VibrationSection.styles';

interface VibrationSectionProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the platform's own is under 44 pt. */
export function VibrationSection({ isOn, onChange }: VibrationSectionProps) {
  return (
    <SectionCard title="Vibration" icon={Vibrate}>
      <Touchable
        role="switch"
        aria-label="Vibration"
        aria-checked={isOn}
        style={sharedStyles.row}
        onPress={() => onChange(!isOn)}
      >
        <AppText variant="label" style={sharedStyles.fill}>
          For alerts and taps
        </AppText>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </SectionCard>
  );
}
