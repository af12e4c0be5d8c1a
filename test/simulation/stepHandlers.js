import { updateSettings } from '../../src/redux/slices/settingsSlice';
import {
  addTimer,
  clearCompleted,
  deleteTimer,
  duplicateTimer,
  runCommand,
  updateTimer,
} from '../../src/redux/slices/timersSlice';

const STOP_ALERT = { type: 'stopAlert' };

/** Each handler applies one type of user step to the oracle and to the device. */
export const STEP_HANDLERS = {
  addTimer({ oracle, device }, { timerId, fields }) {
    oracle.addTimer(timerId, fields);
    return device.dispatch(addTimer({ timerId, fields }));
  },

  updateTimer({ oracle, device }, { timerId, changes }) {
    oracle.updateTimer(timerId, changes);
    return device.dispatch(updateTimer({ timerId, changes }));
  },

  async saveAndStart(simulation, { timerId, changes }) {
    const command = { type: 'start' };
    await simulation.applyStep({ type: 'updateTimer', timerId, changes });
    await simulation.applyStep({ type: 'pressCardButton', timerId, command });
  },

  duplicateTimer({ oracle, device }, { timerId, duplicateId }) {
    oracle.duplicateTimer(timerId, duplicateId);
    return device.dispatch(duplicateTimer({ timerId, duplicateId }));
  },

  deleteTimer({ oracle, device }, { timerId }) {
    oracle.deleteTimer(timerId);
    return device.dispatch(deleteTimer(timerId));
  },

  clearCompleted({ oracle, device }, { keepRoutines }) {
    oracle.clearCompleted(keepRoutines);
    return device.dispatch(clearCompleted({ keepRoutines }));
  },

  updateSettings({ oracle, device }, { changes }) {
    oracle.extendSec = changes.defaultExtendSec ?? oracle.extendSec;
    return device.dispatch(updateSettings(changes));
  },

  pressCardButton({ oracle, device }, { timerId, command }) {
    oracle.runCommand(timerId, command);
    return device.dispatch(runCommand({ timerIds: [timerId], command }));
  },

  pressOverlayButton({ oracle, device }, { timerId, command }) {
    const end = oracle.alerts.find(alert => alert.timerId === timerId);
    oracle.answerAlert(end, command);
    return device.dispatch(runCommand({ timerIds: [timerId], command }));
  },

  pressStopAll({ oracle, device, overlay }) {
    const ends = overlay.listOpenEntries().map(entry => entry.end);
    ends.forEach(end => oracle.answerAlert(end, STOP_ALERT));
    const timerIds = ends.map(end => end.timerId);
    return device.dispatch(runCommand({ timerIds, command: STOP_ALERT }));
  },

  async pressNotificationButton(simulation, { notificationId, command }) {
    const { oracle, device, report, eventByNotificationId } = simulation;
    const end = eventByNotificationId.get(notificationId);
    const isStale = !oracle.alerts.includes(end);
    report.addCount(`notificationButton.${isStale ? 'stale' : 'current'}`);
    oracle.answerAlert(end, command);
    await device.pressAction(notificationId, command);
    simulation.recordAppRun();
  },

  pressNotification: ({ device }, { notificationId }) =>
    device.pressNotification(notificationId),

  openApp: ({ device }) => device.openApp(),

  sendToBackground: ({ device }) => device.sendToBackground(),

  forceQuit: ({ device }) => device.forceQuit(),

  forceStop({ device, policy }) {
    policy.recordForceStop();
    device.forceStop();
  },

  setPermission: ({ device }, { permission }) =>
    device.setPermission(permission),
};
