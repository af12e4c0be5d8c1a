import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/Screen/BackButton';
import { Screen } from '../../components/Screen/Screen';
import { ToneSection } from '../../components/TonePicker/ToneSection';
import { sharedStyles } from '../../constants/sharedStyles';
import type { TimerFields } from '../../domain/editing/timerFields';
import { findTimer } from '../../domain/timerList';
import { useReturnToScrollTarget } from '../../hooks/useReturnToScrollTarget';
import { useStoreSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { DurationSection } from './components/DurationSection';
import { RepeatSection } from './components/RepeatSection';
import { SaveBar } from './components/SaveBar';
import { NameSection, NoteSection } from './components/TextSections';
import { useFieldScroll } from './useFieldScroll';
import { useTimerForm } from './useTimerForm';

const BLANK_FIELDS: Omit<TimerFields, 'toneId'> = {
  name: '',
  note: '',
  durationSec: 0,
  repeatDays: [],
  autoStartTime: null,
};

export function TimerEditor({ route }: ScreenProps<'TimerEditor'>) {
  const { bottom } = useSafeAreaInsets();
  const timer = useStoreSelector(state =>
    findTimer(state.timers, route.params.timerId),
  );
  const toneId = useStoreSelector(state => state.settings.defaultToneId);
  const scroll = useFieldScroll();
  const form = useTimerForm(timer ?? { ...BLANK_FIELDS, toneId }, scroll);

  useReturnToScrollTarget(!form.isDirty);

  return (
    // The keyboard covers the bottom inset, which the save bar already pads.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={sharedStyles.fill}
    >
      <Screen
        title={timer ? 'Edit timer' : 'New timer'}
        headerButton={<BackButton label="Cancel" />}
      >
        <ScrollView
          {...scroll.scrollViewProps}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          <View
            ref={scroll.contentRef}
            collapsable={false}
            style={sharedStyles.sectionList}
          >
            <NameSection form={form} autoFocus={timer === undefined} />
            <DurationSection form={form} />
            <NoteSection form={form} />
            <RepeatSection form={form} timer={timer} />
            <ToneSection
              title="Tone"
              toneId={form.draft.toneId}
              onChange={selectedId => form.updateDraft({ toneId: selectedId })}
            />
          </View>
        </ScrollView>
        <SaveBar form={form} timer={timer} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
