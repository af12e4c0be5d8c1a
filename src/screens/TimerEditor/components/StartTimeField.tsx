import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { colors } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/sharedStyles';
import { styles } from '../TimerEditor.styles';
import type { TimerForm } from '../useTimerForm';
import { FieldGroup } from './FieldGroup';
import { NumberField } from './NumberField';

export function StartTimeField({ form }: { form: TimerForm }) {
  return (
    <FieldGroup form={form} field="autoStartTime">
      <View style={[sharedStyles.wrappingRow, styles.centeredRow]}>
        <View style={styles.startTimeLabel}>
          <AppText variant="label">Auto-start time</AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            24-hour
          </AppText>
        </View>
        <View style={[sharedStyles.row, styles.startTimeInputs]}>
          <NumberField
            {...form.getInputProps('startHour')}
            label="Auto-start hour"
            variant="heading"
            placeholder="hh"
            style={styles.startTimeInput}
          />
          <AppText aria-hidden variant="heading">
            :
          </AppText>
          <NumberField
            {...form.getInputProps('startMinute')}
            label="Auto-start minute"
            variant="heading"
            placeholder="00"
            style={styles.startTimeInput}
          />
        </View>
      </View>
    </FieldGroup>
  );
}
