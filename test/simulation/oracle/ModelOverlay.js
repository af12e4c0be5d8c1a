import { MINUTE_MS, SECOND_MS } from './durations';

const ALERT_WINDOW_MS = MINUTE_MS;

/** The specified content and sound of the overlay, for one foreground period. */
export class ModelOverlay {
  entries = [];

  constructor(oracle) {
    this.oracle = oracle;
  }

  /** Lists the open alerts that are recent enough to show, and not yet shown. */
  listNewEnds() {
    const { alerts, now } = this.oracle;
    return alerts.filter(
      end =>
        now - end.at <= ALERT_WINDOW_MS &&
        !this.entries.some(entry => entry.end === end),
    );
  }

  /** `sound` is "required", "optional" or "forbidden". */
  showEnd(end, sound) {
    this.entries.push({ end, sound, expiresAt: end.at + ALERT_WINDOW_MS });
  }

  listOpenEntries() {
    return this.entries.filter(({ end }) => this.oracle.alerts.includes(end));
  }

  listAudibleEntries() {
    return this.listOpenEntries().filter(
      entry => entry.sound !== 'forbidden' && entry.expiresAt > this.oracle.now,
    );
  }

  getToneId(end) {
    return this.oracle.getTimer(end.timerId).fields.toneId;
  }

  listAudibleToneIds() {
    return this.listAudibleEntries().map(({ end }) => this.getToneId(end));
  }

  getNextExpiryTime() {
    return this.listAudibleEntries()[0]?.expiresAt ?? Infinity;
  }

  /**
   * Lists the tones that may be playing, with null for silence. An alert may
   * fall silent together with one that ended less than a second before it.
   */
  listAcceptedToneIds() {
    const { now } = this.oracle;
    const toneIds = [];
    for (const { end, sound, expiresAt } of this.listAudibleEntries()) {
      toneIds.push(this.getToneId(end));
      const followsExpiredEntry = this.entries.some(
        other =>
          other.expiresAt <= now && expiresAt - other.expiresAt < SECOND_MS,
      );
      if (sound === 'required' && !followsExpiredEntry) {
        return toneIds;
      }
    }
    return [...toneIds, null];
  }
}
