import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../components/Chip/Chip';
import { BackButton } from '../../components/Screen/BackButton';
import { Screen } from '../../components/Screen/Screen';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { ToneSection } from '../../components/TonePicker/ToneSection';
import { sharedStyles } from '../../constants/sharedStyles';
import { EXTEND_AMOUNTS_SEC } from '../../domain/settings';
import { useReturnToScrollTarget } from '../../hooks/useReturnToScrollTarget';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { selectSettings } from '../../redux/selectors';
import { updateSettings } from '../../redux/slices/settingsSlice';
import { formatMinutes } from '../../utils/formatDuration';
import { ClearCompletedSection } from './components/ClearCompletedSection';
import { VibrationSection } from './components/VibrationSection';

export function Settings() {
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectSettings);
  const { bottom } = useSafeAreaInsets();

  useReturnToScrollTarget(true);

  return (
    <Screen title="Settings" headerButton={<BackButton label="Done" />}>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View style={sharedStyles.sectionList}>
          <ToneSection
            title="Default tone"
            toneId={settings.defaultToneId}
            onChange={defaultToneId =>
              dispatch(updateSettings({ defaultToneId }))
            }
          />
          <SectionCard title="Extend amount" icon={ClockPlus}>
            <View
              role="radiogroup"
              aria-label="Extend amount"
              style={sharedStyles.wrappingRow}
            >
              {EXTEND_AMOUNTS_SEC.map(defaultExtendSec => (
                <Chip
                  key={defaultExtendSec}
                  role="radio"
                  label={formatMinutes(defaultExtendSec)}
                  isSelected={defaultExtendSec === settings.defaultExtendSec}
                  onPress={() => dispatch(updateSettings({ defaultExtendSec }))}
                />
              ))}
            </View>
          </SectionCard>
          <VibrationSection
            isOn={settings.vibrate}
            onChange={vibrate => dispatch(updateSettings({ vibrate }))}
          />
          <ClearCompletedSection />
        </View>
      </ScrollView>
    </Screen>
  );
}
