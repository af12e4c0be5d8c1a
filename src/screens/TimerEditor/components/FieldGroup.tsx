import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import type { ValidatedField } from '../../../domain/editing/timerFields';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { styles } from '../TimerEditor.styles';
import type { TimerForm } from '../useTimerForm';

interface FieldGroupProps {
  form: TimerForm;
  field: ValidatedField;
  /** A one-tap correction, shown beside the error. */
  correction?: ReactNode;
  children: ReactNode;
}

function ErrorMessage({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      variant="smallLabel"
      color={colors.danger}
      style={styles.errorMessage}
    >
      {message}
    </AppText>
  );
}

/** A field's inputs with its error below them. */
export function FieldGroup({
  form,
  field,
  correction,
  children,
}: FieldGroupProps) {
  const error = form.getVisibleError(field);
  return (
    <View {...form.getFieldViewProps(field)} style={styles.fieldGroup}>
      {children}
      {error !== null && (
        <View style={[sharedStyles.wrappingRow, styles.centeredRow]}>
          <ErrorMessage message={error} />
          {correction}
        </View>
      )}
    </View>
  );
}
