import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { SILENT_TONE_ID, TONES, type Tone } from '../../domain/tones';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { setPreviewTone } from '../../redux/slices/runtimeSlice';
import { IconButton } from '../Button/IconButton';
import { BottomSheet } from '../Modal/BottomSheet';
import { ModalLayer } from '../Modal/ModalLayer';
import { SheetRow } from '../Modal/SheetRow';

interface TonePickerProps {
  toneId: string;
  onSelect: (toneId: string) => void;
  onClose: () => void;
}

const TITLE = 'Alert tone';

function PreviewButton({ tone }: { tone: Tone }) {
  const dispatch = useStoreDispatch();
  const isPlaying = useStoreSelector(
    state => state.runtime.previewToneId === tone.id,
  );
  return (
    <IconButton
      label={`${isPlaying ? 'Stop preview' : 'Preview'} ${tone.label}`}
      icon={isPlaying ? Square : Play}
      iconSize={16}
      variant={isPlaying ? 'primary' : 'inset'}
      onPress={() => dispatch(setPreviewTone(isPlaying ? null : tone.id))}
    />
  );
}

export function TonePicker({ toneId, onSelect, onClose }: TonePickerProps) {
  const dispatch = useStoreDispatch();

  useEffect(() => {
    return function stopPreview() {
      dispatch(setPreviewTone(null));
    };
  }, [dispatch]);

  return (
    <ModalLayer label={TITLE} onClose={onClose}>
      <BottomSheet title={TITLE} onClose={onClose}>
        {TONES.map(tone => {
          const isSelected = tone.id === toneId;
          return (
            <View key={tone.id} style={sharedStyles.row}>
              <SheetRow
                role="radio"
                aria-checked={isSelected}
                label={tone.label}
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? colors.accent : undefined}
                style={sharedStyles.fill}
                onPress={() => onSelect(tone.id)}
              />
              {tone.id !== SILENT_TONE_ID && <PreviewButton tone={tone} />}
            </View>
          );
        })}
      </BottomSheet>
    </ModalLayer>
  );
}
