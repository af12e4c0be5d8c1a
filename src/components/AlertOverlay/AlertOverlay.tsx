import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { sharedStyles } from '../../constants/sharedStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { type OpenAlert, selectOpenAlerts } from '../../redux/selectors';
import { runCommand } from '../../redux/slices/timersSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { AlertCard } from './AlertCard';
import { styles } from './AlertOverlay.styles';
import { TopLayer } from './TopLayer';
import { useIsInteractive } from './useIsInteractive';

const TITLE = 'Time is up';

function AlertStack({ alerts }: { alerts: OpenAlert[] }) {
  const dispatch = useStoreDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const isInteractive = useIsInteractive(alerts.length);
  const names = alerts.map(alert => alert.timer.name);

  useAnnouncement(`${TITLE}: ${names.join(', ')}`);
  useEffect(() => Keyboard.dismiss(), []);

  function stopAllAlerts() {
    if (isInteractive) {
      const timerIds = alerts.map(alert => alert.timerId);
      dispatch(runCommand({ timerIds, command: { type: 'stopAlert' } }));
    }
  }

  return (
    <TopLayer label={TITLE} onClose={stopAllAlerts}>
      {/* In the browser preview, `tabIndex` keeps the initial focus off the buttons. */}
      <View
        collapsable={false}
        tabIndex={-1}
        style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}
        onAccessibilityEscape={stopAllAlerts}
      >
        <View
          collapsable={false}
          style={[
            sharedStyles.column,
            styles.stack,
            !isInteractive && styles.nonInteractive,
          ]}
        >
          <AppText
            role="heading"
            variant="overline"
            color={colors.secondaryText}
            style={styles.title}
          >
            {alerts.length > 1 ? `${TITLE} · ${alerts.length} timers` : TITLE}
          </AppText>
          <ScrollView style={styles.list} contentContainerStyle={styles.cards}>
            {alerts.map(({ timer, endedAt }, index) => (
              <AlertCard
                key={timer.id}
                timer={timer}
                endedAt={endedAt}
                isProminent={index === 0}
              />
            ))}
          </ScrollView>
          {alerts.length > 1 && (
            <Button
              label="Stop all"
              style={styles.stopAll}
              onPress={stopAllAlerts}
            />
          )}
        </View>
      </View>
    </TopLayer>
  );
}

export function AlertOverlay() {
  const alerts = useStoreSelector(selectOpenAlerts);
  return alerts.length > 0 ? <AlertStack alerts={alerts} /> : null;
}
