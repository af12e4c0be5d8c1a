import { drawName, drawNote, drawToneId } from './drawFields';
import { DAY_MS, WEEK_MS } from './oracle/durations';

const SHEET_EXTEND_SEC = 300;

/** The buttons of the card, its sheet and the Editor's "Save and start". */
const COMMAND_TYPES_BY_STATE = {
  idle: ['start', 'complete'],
  running: ['pause', 'reset', 'complete'],
  paused: ['start', 'reset', 'complete'],
  finished: ['start', 'stopAlert', 'reset', 'complete'],
  completed: ['start', 'reset'],
};

function listAlertCommands(extendSec) {
  const commands = [{ type: 'stopAlert' }, { type: 'complete' }];
  return extendSec === null
    ? commands
    : [...commands, { type: 'extend', extendSec }];
}

/**
 * Draws the steps that a user could take. A method that draws one type of step
 * returns null when the app or the device does not offer it.
 */
export class RandomUser {
  createdTimerCount = 0;

  constructor(simulation, scenario, random) {
    this.simulation = simulation;
    this.oracle = simulation.oracle;
    this.device = simulation.device;
    this.scenario = scenario;
    this.random = random;
    this.isAndroid = simulation.policy.platform === 'android';
  }

  drawStep() {
    const drawCandidate = this.random.drawWeighted(
      this.device.isForeground
        ? this.listForegroundOptions()
        : this.listBackgroundOptions(),
    );
    return drawCandidate() ?? this.drawStep();
  }

  listForegroundOptions() {
    return [
      [this.scenario.startWeight, () => this.drawStart()],
      [10, () => this.drawCardButton()],
      [3, () => this.drawSkip()],
      [6, () => this.drawOverlayButton()],
      [1, () => this.drawStopAll()],
      [6, () => this.drawEdit('updateTimer')],
      [this.scenario.saveAndStartWeight, () => this.drawEdit('saveAndStart')],
      [2, () => this.drawCreation()],
      [1, () => this.drawDuplication()],
      [1, () => this.drawDeletion()],
      [
        1,
        () => ({
          type: 'clearCompleted',
          keepRoutines: this.random.drawBoolean(),
        }),
      ],
      [1, () => this.drawSettingsChange()],
      [8, () => ({ type: 'sendToBackground' })],
      [5, () => ({ type: 'forceQuit' })],
    ];
  }

  listBackgroundOptions() {
    const isGranted = this.device.scheduler.permission === 'granted';
    return [
      [16, () => ({ type: 'openApp' })],
      [6, () => this.drawNotificationPress()],
      [16, () => this.drawNotificationButton()],
      [6, () => ({ type: 'forceQuit' })],
      [1, () => (this.isAndroid ? { type: 'forceStop' } : null)],
      [isGranted ? 2 : 16, () => this.drawPermissionChange()],
    ];
  }

  /** Ids have equal length, so that none contains another. */
  createTimerId() {
    this.createdTimerCount += 1;
    return `timer-${String(this.createdTimerCount).padStart(4, '0')}`;
  }

  drawTimer(predicate = () => true) {
    return this.random.drawItem(this.oracle.timers.filter(predicate)) ?? null;
  }

  canAddTimer() {
    return (
      this.oracle.canAddTimer() &&
      this.oracle.timers.length <= this.scenario.timerCount
    );
  }

  drawFieldGroups() {
    return [
      { name: drawName(this.random) },
      { note: drawNote(this.random) },
      { toneId: drawToneId(this.random) },
      { durationSec: this.scenario.drawDurationSec(this.oracle.now) },
      this.scenario.drawSchedule(),
    ];
  }

  drawCreation() {
    if (!this.canAddTimer()) {
      return null;
    }
    const fields = Object.assign({}, ...this.drawFieldGroups());
    return { type: 'addTimer', timerId: this.createTimerId(), fields };
  }

  drawEdit(type) {
    const timer = this.drawTimer(
      ({ state }) => type === 'updateTimer' || state !== 'running',
    );
    const groups = this.drawFieldGroups().filter(() =>
      this.random.drawBoolean(0.4),
    );
    const changes = Object.assign({}, ...groups);
    return timer && { type, timerId: timer.id, changes };
  }

  drawDuplication() {
    const timer = this.canAddTimer() ? this.drawTimer() : null;
    return (
      timer && {
        type: 'duplicateTimer',
        timerId: timer.id,
        duplicateId: this.createTimerId(),
      }
    );
  }

  drawDeletion() {
    const hasEnoughTimers =
      this.oracle.timers.length >= this.scenario.timerCount;
    const timer = hasEnoughTimers ? this.drawTimer() : null;
    return timer && { type: 'deleteTimer', timerId: timer.id };
  }

  drawSettingsChange() {
    const changes = this.random.drawItem([
      { defaultExtendSec: this.random.drawItem([60, 300, 600]) },
      { defaultToneId: drawToneId(this.random) },
      { vibrate: this.random.drawBoolean() },
    ]);
    return { type: 'updateSettings', changes };
  }

  drawStart() {
    const timer = this.drawTimer(({ state }) => state !== 'running');
    const command = { type: 'start' };
    return timer && { type: 'pressCardButton', timerId: timer.id, command };
  }

  drawCardButton() {
    const timer = this.drawTimer();
    if (timer === null) {
      return null;
    }
    const command = this.random.drawItem([
      ...COMMAND_TYPES_BY_STATE[timer.state].map(type => ({ type })),
      ...[this.oracle.extendSec, SHEET_EXTEND_SEC]
        .filter(extendSec => timer.canExtend(extendSec))
        .map(extendSec => ({ type: 'extend', extendSec })),
    ]);
    return { type: 'pressCardButton', timerId: timer.id, command };
  }

  drawSkip() {
    const timer = this.drawTimer(
      candidate =>
        candidate.skippedDate !== null || candidate.getNextStartAt() !== null,
    );
    if (timer === null) {
      return null;
    }
    const type = timer.skippedDate === null ? 'skipNextStart' : 'undoSkip';
    return { type: 'pressCardButton', timerId: timer.id, command: { type } };
  }

  drawOverlayButton() {
    const entry = this.random.drawItem(
      this.simulation.overlay.listOpenEntries(),
    );
    if (entry === undefined) {
      return null;
    }
    const { extendSec } = this.oracle;
    const timer = this.oracle.getTimer(entry.end.timerId);
    const commands =
      timer.state === 'finished'
        ? listAlertCommands(timer.canExtend(extendSec) ? extendSec : null)
        : [{ type: 'stopAlert' }];
    const command = this.random.drawItem(commands);
    return { type: 'pressOverlayButton', timerId: timer.id, command };
  }

  drawStopAll() {
    const alertCount = this.simulation.overlay.listOpenEntries().length;
    return alertCount > 1 ? { type: 'pressStopAll' } : null;
  }

  /** A press can race with the app's dismissal of a recent notification. */
  listRecentDeliveries() {
    const { isForceStopped, permissionChangedAt } = this.simulation.policy;
    const cutoffAt = Math.max(this.oracle.now - DAY_MS, permissionChangedAt);
    return this.device.deliveries
      .slice(-5)
      .filter(({ deliveredAt }) => !isForceStopped && deliveredAt > cutoffAt);
  }

  drawNotificationId() {
    const candidates = this.random.drawBoolean(0.7)
      ? [...this.device.scheduler.displayed.values()]
      : this.listRecentDeliveries();
    return this.random.drawItem(candidates)?.id;
  }

  drawNotificationPress() {
    const notificationId = this.drawNotificationId();
    return notificationId
      ? { type: 'pressNotification', notificationId }
      : null;
  }

  /** Ends at the same weekly time can share an id, which then means the latest. */
  hasAmbiguousId(end) {
    const { alerts, calendar } = this.oracle;
    const getWeeklyTime = ({ at }) => (at + calendar.getOffsetMs(at)) % WEEK_MS;
    return alerts.some(
      alert =>
        alert !== end &&
        alert.timerId === end.timerId &&
        getWeeklyTime(alert) === getWeeklyTime(end),
    );
  }

  drawNotificationButton() {
    const notificationId = this.drawNotificationId();
    const event = this.simulation.eventByNotificationId.get(notificationId);
    if (event?.kind !== 'end' || this.hasAmbiguousId(event)) {
      return null;
    }
    const command = this.random.drawItem(listAlertCommands(event.extendSec));
    return { type: 'pressNotificationButton', notificationId, command };
  }

  drawPermissionChange() {
    const current = this.device.scheduler.permission;
    if (current === 'undetermined') {
      return null;
    }
    const restrictions = this.isAndroid ? ['denied', 'inexact'] : ['denied'];
    const permission =
      current === 'granted' ? this.random.drawItem(restrictions) : 'granted';
    return { type: 'setPermission', permission };
  }
}
