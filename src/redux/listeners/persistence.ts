import {
  type ParseResult,
  parseNotices,
  parseSettings,
  parseTimers,
} from '../../domain/storedFormat';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import {
  type SerialTask,
  createSerialTask,
} from '../../utils/createSerialTask';
import { selectIsForeground, selectSettings, selectTimers } from '../selectors';
import { restoreState } from '../sharedActions';
import { reportReadFailure, reportWriteFailure } from '../slices/storageSlice';
import type { Store, StoreState } from '../store';
import { observeState } from './observeState';

type Entry = [key: string, text: string];

/** Lists the storage entries that represent `state`, in write order. */
function serializeState(state: StoreState): Entry[] {
  const values = {
    hasUnreportedDamage: state.storage.damageNotice === 'unreported',
    timers: state.timers,
    settings: state.settings,
    notices: state.notices,
  };
  return Object.entries(values).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
}

/** Loads the state when requested, and from then on saves every change. */
export function startPersistence(
  store: Store,
  storage: KeyValueStorage,
): SerialTask {
  /** For each key, the serialized value that the storage is known to hold. */
  const storedTexts = new Map<string, string>();
  const backups: Entry[] = [];

  function acceptValue<Value>(
    key: string,
    text: string | null,
    parse: (text: string | null) => ParseResult<Value>,
  ): Value {
    const { value, isDamaged } = parse(text);
    if (isDamaged && text !== null) {
      backups.push([`${key}.backup.${Date.now()}`, text]);
    } else {
      storedTexts.set(key, JSON.stringify(value));
    }
    return value;
  }

  async function readState() {
    const [timersText, settingsText, noticesText, damageText] =
      await Promise.all([
        storage.getItem('timers'),
        storage.getItem('settings'),
        storage.getItem('notices'),
        storage.getItem('hasUnreportedDamage'),
      ]);
    storedTexts.set('hasUnreportedDamage', damageText ?? 'false');
    const timers = acceptValue('timers', timersText, parseTimers);
    const settings = acceptValue('settings', settingsText, parseSettings);
    const notices = acceptValue('notices', noticesText, parseNotices);
    const hasUnreportedDamage = backups.length > 0 || damageText === 'true';
    return restoreState({ timers, settings, notices, hasUnreportedDamage });
  }

  async function loadState() {
    const result = await readState().catch(error => {
      console.error('Reading the stored state failed', error);
      return reportReadFailure();
    });
    store.dispatch(result);
  }

  // Stops at the first failure, so nothing is overwritten without its backup.
  async function writeChangedEntries() {
    const entries = [...backups, ...serializeState(store.getState())];
    for (const [key, text] of entries) {
      if (storedTexts.get(key) !== text) {
        // After a failed write the stored text is unknown.
        storedTexts.delete(key);
        await storage.setItem(key, text);
        storedTexts.set(key, text);
      }
    }
  }

  async function saveState() {
    try {
      await writeChangedEntries();
    } catch (error) {
      console.warn('Saving the state failed, retrying', error);
      store.dispatch(reportWriteFailure());
      await writeChangedEntries();
    }
  }

  const task = createSerialTask('Persistence', async () => {
    const { status } = store.getState().storage;
    if (status === 'loading') {
      await loadState();
    } else if (status === 'ready') {
      await saveState();
    }
  });
  observeState(
    store,
    [
      selectTimers,
      selectSettings,
      selectIsForeground,
      state => state.notices,
      state => state.storage.status,
    ],
    task.requestRun,
  );
  return task;
}
