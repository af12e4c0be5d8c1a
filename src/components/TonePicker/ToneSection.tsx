import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { getTone } from '../../domain/tones';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Button/Touchable';
import { SectionCard } from '../SectionCard/SectionCard';
import { TonePicker } from './TonePicker';

interface ToneSectionProps {
  title: string;
  toneId: string;
  onChange: (toneId: string) => void;
}

/** Shows the current tone and opens the picker. */
export function ToneSection({ title, toneId, onChange }: ToneSectionProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tone = getTone(toneId);

  function handleSelect(selectedToneId: string) {
    onChange(selectedToneId);
    setIsPickerOpen(false);
  }

  return (
    <SectionCard title={title} icon={Music}>
      <Touchable
        aria-label={`${title}: ${tone.label}`}
        style={[sharedStyles.inputBox, sharedStyles.row]}
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText variant="label" style={sharedStyles.fill}>
          {tone.label}
        </AppText>
        <ChevronRight aria-hidden size={18} color={colors.secondaryText} />
      </Touchable>
      {isPickerOpen && (
        <TonePicker
          toneId={tone.id}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SectionCard>
  );
}
