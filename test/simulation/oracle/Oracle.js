import { ModelTimer } from './ModelTimer';

const MAX_TIMER_COUNT = 50;

/** The specified behaviour of an app that is never suspended. */
export class Oracle {
  timers = [];
  /** The run ends whose alert the user has not ended, oldest first. */
  alerts = [];
  extendSec = 60;

  constructor(calendar, now) {
    this.calendar = calendar;
    this.now = now;
  }

  getTimer(timerId) {
    return this.timers.find(timer => timer.id === timerId);
  }

  canAddTimer() {
    return this.timers.length < MAX_TIMER_COUNT;
  }

  /** Returns the instant of the next end or occurrence, or Infinity. */
  getNextEventTime() {
    return Math.min(
      ...this.timers.map(timer => timer.endAt ?? Infinity),
      ...this.timers.map(timer => timer.occurrence?.startAt ?? Infinity),
    );
  }

  /** Returns the ends and auto-starts up to and including `instant`. */
  advanceTo(instant) {
    const events = [];
    while (this.getNextEventTime() <= instant) {
      this.now = this.getNextEventTime();
      events.push(...this.applyDueEvents());
    }
    this.now = instant;
    return events;
  }

  applyDueEvents() {
    const running = this.timers.filter(timer => timer.state === 'running');
    const ends = running
      .filter(timer => timer.endAt === this.now)
      .map(timer => this.finishRun(timer));
    const due = this.timers.filter(
      timer => timer.occurrence?.startAt === this.now,
    );
    const starting = due.filter(timer => timer.startsAt(timer.occurrence));
    due.forEach(timer => timer.consumeOccurrence());
    const requiredSlotCount = running.length + 2 * starting.length;
    return [
      ...ends,
      ...starting.map(timer => this.describeStart(timer, requiredSlotCount)),
    ];
  }

  finishRun(timer) {
    const { name, note, toneId } = timer.fields;
    const end = {
      kind: 'end',
      timerId: timer.id,
      at: this.now,
      title: name,
      body: note || 'Time is up',
      toneId,
      extendSec: timer.canExtend(this.extendSec) ? this.extendSec : null,
      startedAt: timer.startedAt,
    };
    timer.finish();
    this.endAlert(timer.id);
    this.alerts.push(end);
    return end;
  }

  /** `requiredSlotCount`: the triggers needed to announce this instant in full. */
  describeStart(timer, requiredSlotCount) {
    const { name } = timer.fields;
    return {
      kind: 'start',
      timerId: timer.id,
      at: this.now,
      title: name,
      body: `${name} started`,
      toneId: null,
      extendSec: null,
      startedAt: this.now,
      requiredSlotCount,
    };
  }

  endAlert(timerId) {
    this.alerts = this.alerts.filter(alert => alert.timerId !== timerId);
  }

  addTimer(timerId, fields) {
    this.timers.push(new ModelTimer(timerId, fields, this.calendar, this.now));
  }

  duplicateTimer(timerId, duplicateId) {
    const original = this.getTimer(timerId);
    this.timers.splice(
      this.timers.indexOf(original) + 1,
      0,
      new ModelTimer(duplicateId, original.fields, this.calendar, this.now),
    );
  }

  updateTimer(timerId, changes) {
    const timer = this.getTimer(timerId);
    const { durationSec } = timer.fields;
    timer.edit(changes, this.now);
    if (timer.fields.durationSec !== durationSec) {
      this.endAlert(timerId);
    }
  }

  deleteTimer(timerId) {
    this.timers = this.timers.filter(timer => timer.id !== timerId);
    this.endAlert(timerId);
  }

  clearCompleted(keepRoutines) {
    const completed = this.timers.filter(timer => timer.state === 'completed');
    for (const timer of completed) {
      if (keepRoutines && timer.fields.repeatDays.length > 0) {
        timer.reset();
      } else {
        this.deleteTimer(timer.id);
      }
    }
  }

  /** Applies a button of the card or of its sheet. */
  runCommand(timerId, { type, extendSec }) {
    const timer = this.getTimer(timerId);
    const transitions = {
      start: () => timer.start(this.now),
      pause: () => timer.pause(this.now),
      reset: () => timer.reset(),
      complete: () => timer.complete(),
      extend: () => timer.extend(extendSec, this.now),
      stopAlert: () => {},
      skipNextStart: () => timer.skipNextStart(),
      undoSkip: () => timer.undoSkip(),
    };
    transitions[type]();
    if (type !== 'skipNextStart' && type !== 'undoSkip') {
      this.endAlert(timerId);
    }
  }

  /** Applies a button of the overlay or notification that announced `end`. */
  answerAlert(end, command) {
    if (!this.alerts.includes(end)) {
      return;
    }
    if (this.getTimer(end.timerId).state === 'finished') {
      this.runCommand(end.timerId, command);
    } else {
      this.endAlert(end.timerId);
    }
  }
}
