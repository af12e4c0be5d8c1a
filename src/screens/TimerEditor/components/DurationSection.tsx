import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { Chip } from '../../../components/Chip/Chip';
import { SectionCard } from '../../../components/SectionCard/SectionCard';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import { createDurationDraft } from '../../../domain/editing/timerDraft';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { formatDuration, formatMinutes } from '../../../utils/formatDuration';
import { styles } from '../TimerEditor.styles';
import type { TimerForm } from '../useTimerForm';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';

const UNITS = [
  { inputName: 'hours', label: 'Hours', shortLabel: 'h' },
  { inputName: 'minutes', label: 'Minutes', shortLabel: 'min' },
  { inputName: 'seconds', label: 'Seconds', shortLabel: 'sec' },
] as const;

const PRESETS_SEC = [1, 5, 10, 25, 45].map(minutes => minutes * 60);

export function DurationSection({ form }: { form: TimerForm }) {
  const { isNarrow, isLargeText } = useLayoutClass();
  const { suggestedDurationSec } = form;

  function setDuration(durationSec: number) {
    form.updateDraft(createDurationDraft(durationSec));
  }

  const correction = suggestedDurationSec !== null && (
    <Button
      label={`Use ${formatDuration(suggestedDurationSec)}`}
      onPress={() => setDuration(suggestedDurationSec)}
    />
  );

  return (
    <SectionCard title="Duration" icon={Hourglass}>
      <FieldGroup form={form} field="durationSec" correction={correction}>
        <View style={styles.durationRow}>
          {UNITS.map(({ inputName, label, shortLabel }) => (
            <View key={inputName} style={styles.durationUnit}>
              <NumberField
                {...form.getInputProps(inputName)}
                label={label}
                variant="display"
                placeholder="0"
              />
              <AppText
                aria-hidden
                variant="caption"
                color={colors.secondaryText}
                style={sharedStyles.centeredText}
              >
                {isLargeText ? shortLabel : label.toLowerCase()}
              </AppText>
            </View>
          ))}
        </View>
      </FieldGroup>
      <View style={styles.chipRow}>
        {PRESETS_SEC.map(presetSec => (
          <Chip
            key={presetSec}
            label={formatMinutes(presetSec)}
            isSelected={presetSec === form.fields.durationSec}
            style={isNarrow && styles.presetInTwoRows}
            onPress={() => setDuration(presetSec)}
          />
        ))}
      </View>
    </SectionCard>
  );
}
