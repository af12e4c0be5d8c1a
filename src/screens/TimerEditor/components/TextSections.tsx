import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tag from 'lucide-react-native/icons/tag';
import { AppText } from '../../../components/AppText/AppText';
import { SectionCard } from '../../../components/SectionCard/SectionCard';
import { colors } from '../../../constants/colors';
import { countCharacters } from '../../../domain/editing/timerFields';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { styles } from '../TimerEditor.styles';
import type { TimerForm } from '../useTimerForm';
import { FieldGroup } from './FieldGroup';
import { TextField } from './TextField';

interface CharacterCountProps {
  text: string;
  maxLength: number;
}

function CharacterCount({ text, maxLength }: CharacterCountProps) {
  const length = countCharacters(text);
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? colors.danger : colors.secondaryText}
      isTabular
    >
      {`${length} / ${maxLength}`}
    </AppText>
  );
}

interface NameSectionProps {
  form: TimerForm;
  autoFocus: boolean;
}

export function NameSection({ form, autoFocus }: NameSectionProps) {
  return (
    <SectionCard
      title="Name"
      icon={Tag}
      accessory={
        <CharacterCount text={form.draft.name} maxLength={MAX_NAME_LENGTH} />
      }
    >
      <FieldGroup form={form} field="name">
        <TextField
          {...form.getInputProps('name')}
          label="Name"
          variant="label"
          placeholder="e.g. Pasta"
          enterKeyHint="done"
          autoFocus={autoFocus}
        />
      </FieldGroup>
    </SectionCard>
  );
}

export function NoteSection({ form }: { form: TimerForm }) {
  return (
    <SectionCard
      title="Note"
      icon={NotebookPen}
      accessory={
        <CharacterCount text={form.draft.note} maxLength={MAX_NOTE_LENGTH} />
      }
    >
      <FieldGroup form={form} field="note">
        <TextField
          {...form.getInputProps('note')}
          label="Note"
          variant="body"
          placeholder="Optional. Shown when time is up."
          multiline
          scrollEnabled={false}
          style={styles.noteInput}
        />
      </FieldGroup>
    </SectionCard>
  );
}
