import SettingsIcon from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { canAddTimer, findTimer } from '../../domain/timerList';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useStoreSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { selectScrollTargetId, selectTimers } from '../../redux/selectors';
import { AddButton } from './components/AddButton';
import { CardList } from './components/CardList';
import { EmptyList } from './components/EmptyList';
import { LoadError } from './components/LoadError';
import { TimerMenu } from './components/TimerMenu';
import { describeList } from './describeTimers';

export function TimerList({ navigation }: ScreenProps<'TimerList'>) {
  const status = useStoreSelector(state => state.storage.status);
  const timers = useStoreSelector(selectTimers);
  const today = useToday();
  const { isNarrow, isLargeText } = useLayoutClass();
  const [menuTimerId, setMenuTimerId] = useState<string | null>(null);
  const menuTimer = findTimer(timers, menuTimerId);

  // The menu would cover the timer that the list is about to show.
  const hasScrollTarget = useStoreSelector(selectScrollTargetId) !== null;
  if (hasScrollTarget && menuTimerId !== null) {
    setMenuTimerId(null);
  }

  const openEditor = useCallback(
    (timerId: string | null) => navigation.navigate('TimerEditor', { timerId }),
    [navigation],
  );

  const settingsButton = (
    <IconButton
      label="Settings"
      icon={SettingsIcon}
      variant="header"
      disabled={status !== 'ready'}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      title="Timers"
      subtitle={isLargeText ? undefined : describeList(timers, today, isNarrow)}
      headerButton={settingsButton}
    >
      {status === 'failed' && <LoadError />}
      {status === 'ready' && (
        <>
          {timers.length === 0 ? (
            <EmptyList onCreate={() => openEditor(null)} />
          ) : (
            <CardList
              timers={timers}
              onEdit={openEditor}
              onOpenMenu={setMenuTimerId}
            />
          )}
          <AddButton
            isAtLimit={!canAddTimer(timers)}
            onPress={() => openEditor(null)}
          />
        </>
      )}
      {menuTimer && (
        <TimerMenu
          timer={menuTimer}
          onEdit={() => openEditor(menuTimer.id)}
          onClose={() => setMenuTimerId(null)}
        />
      )}
    </Screen>
  );
}
