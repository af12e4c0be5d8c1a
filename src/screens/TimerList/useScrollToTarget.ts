import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { Timer } from '../../domain/timer';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { selectScrollTargetId } from '../../redux/selectors';
import { setScrollTarget } from '../../redux/slices/runtimeSlice';
import { ADD_BUTTON_CLEARANCE } from './components/AddButton.styles';

function isFullyVisible(list: FlashListRef<Timer>, index: number): boolean {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return false;
  }
  const top =
    list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
  const unobstructedHeight = list.getWindowSize().height - ADD_BUTTON_CLEARANCE;
  return top >= 0 && top + layout.height <= unobstructedHeight;
}

/** Brings the store's scroll target into view once the list is on screen. */
export function useScrollToTarget(timers: Timer[]) {
  const dispatch = useStoreDispatch();
  const targetId = useStoreSelector(selectScrollTargetId);
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Timer>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (targetId === null || list === null || !isLoaded || !isFocused) {
      return;
    }
    const index = timers.findIndex(timer => timer.id === targetId);
    if (index === timers.length - 1) {
      // `scrollToIndex` stops short of the padding that clears the add button.
      list.scrollToEnd({ animated: false });
    } else if (index !== -1 && !isFullyVisible(list, index)) {
      list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
    dispatch(setScrollTarget(null));
  }, [dispatch, isFocused, isLoaded, targetId, timers]);

  return { listRef, handleLoad: () => setIsLoaded(true) };
}
