import { FakeDevice } from '../fakes/FakeDevice';
import { AlertLedger } from './oracle/AlertLedger';
import { Calendar } from './oracle/Calendar';
import { DeliveryPolicy } from './oracle/DeliveryPolicy';
import { ModelOverlay } from './oracle/ModelOverlay';
import { Oracle } from './oracle/Oracle';
import {
  checkCards,
  checkOverlay,
  checkSound,
  checkTray,
} from './screenChecks';
import { STEP_HANDLERS } from './stepHandlers';

/** Keeps one fake device and one oracle on the same clock, and compares them. */
export class Simulation {
  /** Null outside the foreground. */
  overlay = null;
  /** The event that each notification id announced at its latest delivery. */
  eventByNotificationId = new Map();
  recordedDeliveryCount = 0;

  constructor({ platform, permission, timeZone, now }, report) {
    setTimeZone(timeZone);
    const calendar = new Calendar(timeZone);
    this.report = report;
    this.device = new FakeDevice({ platform, permission, now });
    this.oracle = new Oracle(calendar, now);
    this.policy = new DeliveryPolicy(platform, calendar);
    this.ledger = new AlertLedger(this.policy, report);
  }

  async applyStep(step) {
    this.report.addStep(step);
    await STEP_HANDLERS[step.type](this, step);
    this.policy.recordPermission(
      this.device.scheduler.isAllowed(),
      this.oracle.now,
    );
    this.compareWithOracle();
  }

  async advanceTo(instant) {
    const { device, oracle, ledger } = this;
    while (oracle.now < instant) {
      const checkAt = Math.min(instant, this.getNextScreenChangeTime());
      for (const event of oracle.advanceTo(checkAt)) {
        ledger.expectEvent(event, device.isForeground);
      }
      await device.advanceTo(checkAt);
      this.compareWithOracle();
    }
  }

  getNextScreenChangeTime() {
    return this.overlay === null
      ? Infinity
      : Math.min(
          this.oracle.getNextEventTime(),
          this.overlay.getNextExpiryTime(),
        );
  }

  recordAppRun() {
    this.policy.recordAppRun(
      this.device.scheduler.pending.size,
      this.oracle.now,
    );
  }

  compareWithOracle() {
    const { isForeground } = this.device;
    this.recordDeliveries();
    this.updateOverlay();
    this.ledger.settleEntries(this.oracle.now, isForeground);
    if (isForeground) {
      this.recordAppRun();
      checkCards(this);
      checkOverlay(this);
      checkTray(this);
    }
    checkSound(this);
  }

  recordDeliveries() {
    const { deliveries } = this.device;
    for (const delivery of deliveries.slice(this.recordedDeliveryCount)) {
      const event = this.ledger.recordDelivery(delivery);
      this.eventByNotificationId.set(delivery.id, event);
      this.report.addCount(
        delivery.weeklyTime ? 'delivery.weekly' : 'delivery.oneShot',
      );
    }
    this.recordedDeliveryCount = deliveries.length;
  }

  updateOverlay() {
    if (!this.device.isForeground) {
      this.overlay = null;
      return;
    }
    this.overlay ??= new ModelOverlay(this.oracle);
    for (const end of this.overlay.listNewEnds()) {
      const sound = this.ledger.recordOverlay(end, this.oracle.now);
      this.overlay.showEnd(end, sound);
      this.report.addCount(`overlaySound.${sound}`);
    }
  }
}
