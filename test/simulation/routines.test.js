import { describeSimulation } from './describeSimulation';
import { createRoutineScenario } from './scenarios';

describeSimulation('months of routines', () => ({
  label: 'routines',
  seedCount: 3,
  createScenario: createRoutineScenario,
  minimumCounts: {
    'end.notification': 250,
    'end.overlay': 10,
    'start.notification': 250,
    'start.card': 3,
    'delivery.weekly': 400,
    'delivery.oneShot': 50,
    'check.card': 1500,
    'notificationButton.current': 15,
    'step.pressCardButton.extend': 10,
    'step.pressCardButton.pause': 3,
    'step.pressCardButton.skipNextStart': 15,
    'step.pressCardButton.undoSkip': 3,
    'step.setPermission': 10,
    'step.updateTimer': 40,
  },
}));
