import { useIsFocused } from '@react-navigation/native';
import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/tokens';
import type { Timer } from '../../../domain/timer';
import { useStoreSelector } from '../../../hooks/useStore';
import { selectIsForeground } from '../../../redux/selectors';
import { useScrollToTarget } from '../useScrollToTarget';
import { ADD_BUTTON_CLEARANCE } from './AddButton.styles';
import { Banners } from './Banners';
import { IsOnScreenContext } from './TimerCard/IsOnScreenContext';
import { TimerCard } from './TimerCard/TimerCard';

interface CardListProps {
  timers: Timer[];
  onEdit: (timerId: string) => void;
  onOpenMenu: (timerId: string) => void;
}

const VIEWABILITY_CONFIG = {
  minimumViewTime: 0,
  // Neither the readout nor the ring is within 5% of a card's edge.
  itemVisiblePercentThreshold: 5,
};
/** One screen of cards in the first layout pass, instead of two per pass. */
const INITIAL_DRAW_CONFIG = { initialDrawBatchSize: 5 };
const CONTENT_POSITION_CONFIG = { disabled: true };

const getTimerId = (timer: Timer) => timer.id;

export function CardList({ timers, onEdit, onOpenMenu }: CardListProps) {
  const { bottom } = useSafeAreaInsets();
  const { listRef, handleLoad } = useScrollToTarget(timers);
  const isFocused = useIsFocused();
  const isForeground = useStoreSelector(selectIsForeground);
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Timer>[] }) =>
      setVisibleIndexes(viewableItems.map(token => token.index)),
    [],
  );

  return (
    <FlashList
      ref={listRef}
      data={timers}
      keyExtractor={getTimerId}
      renderItem={({ item, index }) => (
        <IsOnScreenContext
          value={isForeground && isFocused && visibleIndexes.includes(index)}
        >
          <TimerCard timer={item} onEdit={onEdit} onOpenMenu={onOpenMenu} />
        </IsOnScreenContext>
      )}
      ListHeaderComponent={Banners}
      contentContainerStyle={{
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingBottom: bottom + ADD_BUTTON_CLEARANCE,
      }}
      maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      overrideProps={INITIAL_DRAW_CONFIG}
      onLoad={handleLoad}
    />
  );
}
