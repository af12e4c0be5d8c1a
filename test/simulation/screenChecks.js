/** Comparisons of what the open app shows and plays with the oracle. */
import { getRemainingSec } from '../../src/domain/countdown';
import { getNextStart, getSkippedStart } from '../../src/domain/schedule';
import { selectOpenAlerts } from '../../src/redux/selectors';

function compareLists(report, type, actualItems, expectedItems) {
  const length = Math.max(actualItems.length, expectedItems.length);
  for (let index = 0; index < length; index += 1) {
    const actual = actualItems[index];
    const expected = expectedItems[index];
    report.addCount(`check.${type}`);
    if (JSON.stringify(actual) !== JSON.stringify(expected)) {
      report.addViolation(type, { actual, expected });
    }
  }
}

export function checkCards({ device, oracle, report }) {
  const actualCards = device.store.getState().timers.map(timer => ({
    id: timer.id,
    name: timer.name,
    state: timer.state,
    remainingSec: getRemainingSec(timer, oracle.now),
    extraSec: timer.extraSec,
    endAt: timer.endAt,
    lastAutoStartDate: timer.lastAutoStartDate,
    nextStartAt: getNextStart(timer)?.startAt ?? null,
    skippedDate: getSkippedStart(timer)?.date ?? null,
  }));
  const expectedCards = oracle.timers.map(timer => ({
    id: timer.id,
    name: timer.fields.name,
    state: timer.state,
    remainingSec: timer.getRemainingSec(oracle.now),
    extraSec: timer.extraSec,
    endAt: timer.endAt,
    lastAutoStartDate: timer.lastAutoStartDate,
    nextStartAt: timer.getNextStartAt(),
    skippedDate: timer.skippedDate,
  }));
  compareLists(report, 'card', actualCards, expectedCards);
}

export function checkOverlay({ device, overlay, report }) {
  const actualAlerts = selectOpenAlerts(device.store.getState()).map(
    ({ timerId, endedAt }) => ({ timerId, endedAt }),
  );
  const expectedAlerts = overlay
    .listOpenEntries()
    .map(({ end }) => ({ timerId: end.timerId, endedAt: end.at }));
  compareLists(report, 'overlay', actualAlerts, expectedAlerts);
}

/** Checks the current tone, and that each earlier one had an audible alert. */
export function checkSound({ device, overlay, report }) {
  const { current, playbacks } = device.soundPlayer;
  const currentToneId = current?.toneId ?? null;
  const startedToneIds = playbacks.splice(0).map(playback => playback.toneId);
  const acceptedToneIds = overlay?.listAcceptedToneIds() ?? [null];
  const audibleToneIds = overlay?.listAudibleToneIds() ?? [];
  if (
    !acceptedToneIds.includes(currentToneId) ||
    !startedToneIds.every(toneId => audibleToneIds.includes(toneId))
  ) {
    report.addViolation('sound', {
      currentToneId,
      startedToneIds,
      acceptedToneIds,
    });
  }
  if (current !== null) {
    report.addCount('check.tone');
  }
}

/** A notification that fires in the foreground must be hidden or withdrawn. */
export function checkTray({ device, report }) {
  for (const delivery of device.scheduler.displayed.values()) {
    if (!device.deliveries.includes(delivery)) {
      report.addViolation('doubled', { delivery, after: 'overlay' });
    }
  }
}
