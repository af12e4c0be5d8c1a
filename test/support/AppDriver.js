import { getRemainingSec } from '../../src/domain/countdown';
import { selectOpenAlerts } from '../../src/redux/selectors';
import {
  addTimer,
  runCommand,
  updateTimer,
} from '../../src/redux/slices/timersSlice';
import { FakeDevice } from '../fakes/FakeDevice';
import { NOW, START, buildFields, buildTimer } from './fixtures';

/** A `FakeDevice` with shortcuts that address timers by name. */
export class AppDriver extends FakeDevice {
  constructor({ now = NOW, timers, ...options } = {}) {
    super({ now, ...options });
    if (timers) {
      this.storage.entries.set('timers', JSON.stringify(timers));
    }
  }

  getState() {
    return this.store.getState();
  }

  getTimer(name) {
    return this.getState().timers.find(timer => timer.name === name);
  }

  getRemainingSec(name) {
    return getRemainingSec(this.getTimer(name), Date.now());
  }

  listAlertNames() {
    return selectOpenAlerts(this.getState()).map(alert => alert.timer.name);
  }

  listEndDeliveries() {
    return this.deliveries.filter(delivery => delivery.toneId !== null);
  }

  listEndTimes() {
    return this.listEndDeliveries().map(delivery => delivery.deliveredAt);
  }

  addTimer(overrides) {
    const timerId = buildTimer(overrides).id;
    return this.dispatch(addTimer({ timerId, fields: buildFields(overrides) }));
  }

  async addRunningTimer(overrides) {
    await this.addTimer(overrides);
    await this.runCommand(buildFields(overrides).name, START);
  }

  updateTimer(name, changes) {
    const timerId = this.getTimer(name).id;
    return this.dispatch(updateTimer({ timerId, changes }));
  }

  runCommand(name, command) {
    const timerIds = [this.getTimer(name).id];
    return this.dispatch(runCommand({ timerIds, command }));
  }

  /** Force-quits the app and leaves it closed until `instant`. */
  async closeUntil(instant) {
    this.forceQuit();
    await this.advanceTo(instant);
  }

  async reopenAt(instant) {
    await this.closeUntil(instant);
    await this.openApp();
  }
}

export async function launchApp(options) {
  const app = new AppDriver(options);
  await app.openApp();
  return app;
}
