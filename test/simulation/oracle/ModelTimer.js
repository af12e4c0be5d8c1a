import { addDays, getIsoWeekday } from './Calendar';

const MAX_TOTAL_SEC = 86_399;

/** The specified behaviour of one timer. */
export class ModelTimer {
  startedAt = null;
  lastAutoStartDate = null;
  skippedDate = null;
  /** The next scheduled `{ date, startAt }`, whether or not it will start. */
  occurrence = null;

  constructor(id, fields, calendar, now) {
    this.id = id;
    this.fields = fields;
    this.calendar = calendar;
    this.reset();
    this.occurrence = this.findOccurrenceAfter(now);
  }

  findOccurrenceAfter(instant) {
    const { repeatDays, autoStartTime } = this.fields;
    if (repeatDays.length === 0) {
      return null;
    }
    const firstDate = this.calendar.getLocalDate(instant);
    for (let date = firstDate; ; date = addDays(date, 1)) {
      if (repeatDays.includes(getIsoWeekday(date))) {
        const startAt = this.calendar.resolveWallTime(date, autoStartTime);
        if (startAt > instant) {
          return { date, startAt };
        }
      }
    }
  }

  startsAt({ date, startAt }) {
    const isBusy =
      this.state === 'paused' ||
      (this.state === 'running' && this.endAt > startAt);
    return !isBusy && date !== this.skippedDate;
  }

  /** Returns when the timer next starts if the user does nothing, or null. */
  getNextStartAt() {
    if (this.state === 'paused' || this.occurrence === null) {
      return null;
    }
    let { occurrence } = this;
    while (!this.startsAt(occurrence)) {
      occurrence = this.findOccurrenceAfter(occurrence.startAt);
    }
    return occurrence.startAt;
  }

  consumeOccurrence() {
    const { date, startAt } = this.occurrence;
    if (this.startsAt(this.occurrence)) {
      this.start(startAt);
      this.lastAutoStartDate = date;
    }
    if (date === this.skippedDate) {
      this.skippedDate = null;
    }
    this.occurrence = this.findOccurrenceAfter(startAt);
  }

  getRemainingSec(now) {
    const isRunning = this.state === 'running';
    return Math.ceil((isRunning ? this.endAt - now : this.remainingMs) / 1000);
  }

  stopCountdown(state, remainingMs) {
    this.state = state;
    this.remainingMs = remainingMs;
    this.endAt = null;
  }

  resume(now) {
    this.state = 'running';
    this.endAt = now + this.remainingMs;
  }

  start(now) {
    if (this.state !== 'paused') {
      this.reset();
      this.startedAt = now;
    }
    this.resume(now);
  }

  pause(now) {
    this.stopCountdown('paused', this.endAt - now);
  }

  reset() {
    this.stopCountdown('idle', this.fields.durationSec * 1000);
    this.extraSec = 0;
  }

  complete() {
    this.stopCountdown('completed', 0);
  }

  finish() {
    this.stopCountdown('finished', 0);
  }

  canExtend(extendSec) {
    return (
      ['running', 'paused', 'finished'].includes(this.state) &&
      this.fields.durationSec + this.extraSec + extendSec <= MAX_TOTAL_SEC
    );
  }

  extend(extendSec, now) {
    this.extraSec += extendSec;
    if (this.state === 'running') {
      this.endAt += extendSec * 1000;
      return;
    }
    this.remainingMs += extendSec * 1000;
    if (this.state === 'finished') {
      this.resume(now);
    }
  }

  skipNextStart() {
    this.skippedDate = this.calendar.getLocalDate(this.getNextStartAt());
  }

  undoSkip() {
    this.skippedDate = null;
  }

  /** A skip outlives an edit only if its date still has a start ahead. */
  dropUnscheduledSkip() {
    let { occurrence } = this;
    while (occurrence !== null && occurrence.date < (this.skippedDate ?? '')) {
      occurrence = this.findOccurrenceAfter(occurrence.startAt);
    }
    if (occurrence?.date !== this.skippedDate) {
      this.skippedDate = null;
    }
  }

  edit(changes, now) {
    const previous = this.fields;
    this.fields = { ...previous, ...changes };
    if (this.fields.durationSec !== previous.durationSec) {
      this.reset();
    }
    if (
      this.fields.autoStartTime !== previous.autoStartTime ||
      this.fields.repeatDays.join() !== previous.repeatDays.join()
    ) {
      this.occurrence = this.findOccurrenceAfter(now);
      this.lastAutoStartDate = null;
      this.dropUnscheduledSkip();
    }
  }
}
