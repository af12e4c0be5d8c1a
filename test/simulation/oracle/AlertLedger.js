const CONTENT_KEYS = ['title', 'body', 'toneId', 'extendSec'];

/** Matches what reached the user against the oracle's starts and ends. */
export class AlertLedger {
  /** One `{ event, dueAt, deadline, channel, exemption }` per oracle event. */
  entries = [];
  unsettledEntries = [];

  constructor(policy, report) {
    this.policy = policy;
    this.report = report;
  }

  expectEvent(event, isForeground) {
    const entry = {
      event,
      dueAt: this.policy.getDueTime(event),
      deadline: this.policy.getDeadline(event),
      channel: isForeground && event.kind === 'start' ? 'card' : null,
      exemption: null,
    };
    this.entries.push(entry);
    if (!isForeground) {
      this.unsettledEntries.push(entry);
    }
  }

  /** Returns the event that `delivery` announces, if there is one. */
  recordDelivery(delivery) {
    if (delivery.title.startsWith('Open Meanwhile')) {
      this.recordReminder(delivery);
      return undefined;
    }
    const entry = this.entries.findLast(
      ({ event, dueAt, deadline }) =>
        [dueAt, deadline].includes(delivery.deliveredAt) &&
        delivery.id.includes(event.timerId) &&
        CONTENT_KEYS.every(key => delivery[key] === event[key]),
    );
    if (entry === undefined) {
      this.recordUnexpectedDelivery(delivery);
    } else if (entry.channel !== null) {
      this.report.addViolation('doubled', { delivery, after: entry.channel });
    } else {
      const isOnTime = delivery.deliveredAt === entry.dueAt;
      entry.channel = isOnTime ? 'notification' : 'deferredNotification';
    }
    if (entry?.event.kind === 'start' && !delivery.weeklyTime) {
      this.policy.recordOneShotStart(entry.event);
    }
    return entry?.event;
  }

  recordUnexpectedDelivery(delivery) {
    if (
      delivery.weeklyTime &&
      this.policy.isUnverifiedClockChange(delivery.deliveredAt)
    ) {
      this.report.addCount('delivery.exempt.unverifiedClockChange');
    } else {
      this.report.addViolation('false', delivery);
    }
  }

  recordReminder(delivery) {
    if (
      !this.policy.isReminderExpected(delivery.deliveredAt) ||
      delivery.toneId !== null
    ) {
      this.report.addViolation('false', delivery);
    }
    this.policy.recordReminder(delivery.deliveredAt);
    this.report.addCount('delivery.reminder');
  }

  /** Records that the overlay shows `end`, and returns the rule for its sound. */
  recordOverlay(end, now) {
    const entry = this.entries.findLast(({ event }) => event === end);
    const previousChannel = entry.channel;
    entry.channel ??= now === end.at ? 'overlay' : 'overlayOnReturn';
    if (previousChannel?.startsWith('overlay')) {
      return 'forbidden';
    }
    if (this.policy.isDeliveryUnknowable(entry.dueAt)) {
      return 'optional';
    }
    return previousChannel === null ? 'required' : 'forbidden';
  }

  /** Reports each event whose notification is owed and can no longer arrive. */
  settleEntries(now, isForeground) {
    const entries = this.unsettledEntries.splice(0);
    for (const entry of entries.filter(({ channel }) => channel === null)) {
      entry.exemption ??= this.policy.claimExemption(entry.event);
      if (entry.deadline > now && isForeground) {
        entry.exemption ??= 'openedWhileDeferred';
      } else if (entry.deadline > now) {
        this.unsettledEntries.push(entry);
      } else if (entry.exemption === null) {
        this.report.addViolation('missed', entry.event);
      }
    }
  }

  countOutcomes() {
    const { calendar } = this.policy;
    for (const { event, channel, exemption } of this.entries) {
      this.report.addCount(`${event.kind}.total`);
      this.report.addCount(`${event.kind}.${channel ?? `exempt.${exemption}`}`);
      const direction = calendar.findNearbyClockChange(event.at);
      if (event.kind === 'end' && channel !== null && direction !== null) {
        this.report.addCount(`clockChange.${calendar.timeZone}.${direction}`);
      }
    }
  }
}
