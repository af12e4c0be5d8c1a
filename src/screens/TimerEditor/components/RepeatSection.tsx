import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { SectionCard } from '../../../components/SectionCard/SectionCard';
import { WEEKDAYS } from '../../../constants/weekdays';
import type { Timer } from '../../../domain/timer';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import { styles } from '../TimerEditor.styles';
import type { TimerForm } from '../useTimerForm';
import { NextStartPreview } from './NextStartPreview';
import { StartTimeField } from './StartTimeField';

interface RepeatSectionProps {
  form: TimerForm;
  timer: Timer | undefined;
}

const PRESETS = [
  { label: 'Weekdays', days: [1, 2, 3, 4, 5] },
  { label: 'Weekends', days: [6, 7] },
  { label: 'Every day', days: [1, 2, 3, 4, 5, 6, 7] },
];

export function RepeatSection({ form, timer }: RepeatSectionProps) {
  const { isNarrow } = useLayoutClass();
  const { repeatDays } = form.fields;

  function toggleDay(weekday: number) {
    form.updateDraft({
      repeatDays: repeatDays.includes(weekday)
        ? repeatDays.filter(day => day !== weekday)
        : [...repeatDays, weekday],
    });
  }

  return (
    <SectionCard title="Repeat" icon={Repeat}>
      <View style={isNarrow ? styles.chipRow : styles.dayRow}>
        {WEEKDAYS.map(({ weekday, name }) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={name}
            label={name.charAt(0)}
            isSelected={repeatDays.includes(weekday)}
            style={[styles.day, isNarrow && styles.dayInTwoRows]}
            onPress={() => toggleDay(weekday)}
          />
        ))}
      </View>
      <View style={styles.chipRow}>
        {PRESETS.map(({ label, days }) => {
          const isSelected = days.join() === repeatDays.join();
          return (
            <Chip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() =>
                form.updateDraft({ repeatDays: isSelected ? [] : days })
              }
            />
          );
        })}
      </View>
      {repeatDays.length > 0 && (
        <>
          <StartTimeField form={form} />
          <NextStartPreview form={form} timer={timer} />
        </>
      )}
    </SectionCard>
  );
}
