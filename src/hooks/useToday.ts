import { selectCalendar } from '../redux/selectors';
import { useStoreSelector } from './useStore';

/** Returns the local day, and renders again at midnight or in a new zone. */
export function useToday(): number {
  return useStoreSelector(selectCalendar).today;
}
