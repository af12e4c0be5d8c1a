import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { AppText } from '../../../components/AppText/AppText';
import { colors } from '../../../constants/colors';
import { useStoreDispatch, useStoreSelector } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { dismissDamageNotice } from '../../../redux/slices/storageSlice';
import { openSystemSettings } from '../../../redux/thunks';
import { formatDayAndTime } from '../../../utils/formatInstant';
import { Banner } from './Banner';
import { styles } from './Banner.styles';

const PERMISSION_TEXTS = {
  undetermined: null,
  granted: null,
  denied: {
    title: 'Background alerts are off',
    message: 'Timers still run. Tap to allow notifications.',
  },
  channelBlocked: {
    title: 'Some background alerts are off',
    message: 'Tap to turn on everything under Timer alerts.',
  },
  inexact: {
    title: 'Exact alarms are off',
    message:
      'Background alerts may come late. Tap to allow alarms and reminders.',
  },
};

export function Banners() {
  const dispatch = useStoreDispatch();
  const today = useToday();
  const permission = useStoreSelector(state => state.runtime.permission);
  const truncatedAt = useStoreSelector(state => state.runtime.planTruncatedAt);
  const damageNotice = useStoreSelector(state => state.storage.damageNotice);
  const permissionTexts = PERMISSION_TEXTS[permission ?? 'undetermined'];

  return (
    <>
      {damageNotice === 'visible' && (
        <Banner
          title="Some saved data couldn't be read"
          message="Check your timers and settings. A copy of the damaged data is kept on this phone. Tap to dismiss."
          icon={TriangleAlert}
          actionIcon={X}
          onPress={() => dispatch(dismissDamageNotice())}
        />
      )}
      {permissionTexts !== null && (
        <Banner
          {...permissionTexts}
          icon={BellOff}
          actionIcon={ChevronRight}
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
      {truncatedAt !== null && (
        <AppText
          variant="caption"
          color={colors.secondaryText}
          isTabular
          style={styles.coverage}
        >
          {`Alerts are set until ${formatDayAndTime(truncatedAt, today)}. More are added whenever Meanwhile runs.`}
        </AppText>
      )}
    </>
  );
}
