import { HOUR_MS, SECOND_MS, WEEK_MS } from './durations';

const PENDING_LIMITS = { ios: 64, android: 50 };
const IOS_HORIZON_MS = 13 * WEEK_MS;

/** Decides when a notification is due, and whether its absence is excused. */
export class DeliveryPolicy {
  /** Why no notification is owed until the app next runs, or null. */
  blockedReason = null;
  isPermitted = true;
  isForceStopped = false;
  permissionChangedAt = -Infinity;
  lastAppRunAt = -Infinity;
  wasPlanFull = false;
  reminderAt = null;
  firstDroppedStartAt = null;
  oneShotStartAtByTimerId = new Map();

  constructor(platform, calendar) {
    this.platform = platform;
    this.calendar = calendar;
  }

  recordPermission(isPermitted, now) {
    if (isPermitted !== this.isPermitted) {
      this.isPermitted = isPermitted;
      this.permissionChangedAt = now;
      this.blockedReason = isPermitted ? 'notRunSinceGrant' : 'notPermitted';
    }
  }

  recordForceStop() {
    this.isForceStopped = true;
  }

  /** Records that the user made the app run, and what it left pending. */
  recordAppRun(pendingCount, now) {
    this.blockedReason = this.isPermitted ? null : 'notPermitted';
    this.isForceStopped = false;
    this.lastAppRunAt = now;
    this.wasPlanFull = pendingCount === PENDING_LIMITS[this.platform];
    this.reminderAt = null;
    this.firstDroppedStartAt = null;
  }

  /** One reminder may precede the end of a plan that is full or old. */
  isReminderExpected(deliveredAt) {
    const planAgeMs = deliveredAt - this.lastAppRunAt;
    return (
      this.platform === 'ios' &&
      this.reminderAt === null &&
      (this.wasPlanFull ||
        this.blockedReason !== null ||
        planAgeMs > IOS_HORIZON_MS - WEEK_MS)
    );
  }

  recordOneShotStart({ timerId, at }) {
    this.oneShotStartAtByTimerId.set(timerId, at);
  }

  recordReminder(deliveredAt) {
    this.reminderAt = deliveredAt;
  }

  /** The app cannot observe a force-stop, or when a permission changed. */
  isDeliveryUnknowable(dueAt) {
    return this.isForceStopped || this.permissionChangedAt >= dueAt;
  }

  isBeyondHorizon(instant) {
    return (
      this.platform === 'ios' &&
      instant - this.lastAppRunAt > IOS_HORIZON_MS - HOUR_MS
    );
  }

  getDueTime(event) {
    return this.platform === 'ios'
      ? Math.ceil(event.at / SECOND_MS) * SECOND_MS
      : event.at;
  }

  /** On iOS, the second pass of a wall time is deferred while the first is ahead. */
  getDeadline(event) {
    const dueAt = this.getDueTime(event);
    const repeatedHour = this.calendar.findRepeatedHour(dueAt);
    const isDeferred =
      this.platform === 'ios' &&
      repeatedHour !== null &&
      (this.lastAppRunAt < dueAt - HOUR_MS || this.blockedReason !== null);
    return isDeferred ? repeatedHour.endAt : dueAt;
  }

  /** Returns why `event` needed no notification, or null if it was missed. */
  claimExemption(event) {
    if (this.isForceStopped) {
      return 'forceStopped';
    }
    if (this.blockedReason !== null) {
      return this.blockedReason;
    }
    if (this.platform === 'ios') {
      return this.claimIosExemption(event);
    }
    const isDisplaced =
      event.kind === 'start' &&
      event.requiredSlotCount > PENDING_LIMITS.android;
    return isDisplaced ? 'displacedByEnds' : null;
  }

  claimIosExemption({ kind, timerId, at, startedAt }) {
    const hadStartNotice =
      this.oneShotStartAtByTimerId.get(timerId) === startedAt;
    if (startedAt <= this.lastAppRunAt || hadStartNotice) {
      return null;
    }
    const isAfterReminder =
      this.reminderAt !== null && this.reminderAt <= startedAt;
    if (isAfterReminder && (this.wasPlanFull || this.isBeyondHorizon(at))) {
      return 'afterReminder';
    }
    if (this.isUnverifiedClockChange(at)) {
      return 'unverifiedClockChange';
    }
    if (kind === 'start' && this.wasPlanFull) {
      // The limit cuts through at most one group of simultaneous starts.
      this.firstDroppedStartAt ??= at;
      return this.firstDroppedStartAt === at ? 'displacedByEnds' : null;
    }
    return null;
  }

  /** Weekly triggers are not checked against clock changes beyond the horizon. */
  isUnverifiedClockChange(instant) {
    return (
      this.isBeyondHorizon(instant) &&
      this.calendar.findNearbyClockChange(instant) !== null
    );
  }
}
