import { describeSimulation } from './describeSimulation';
import { EVERY_CLOCK_CHANGE, createClockChangeScenario } from './scenarios';

describeSimulation('clock-change nights', platform => ({
  label: 'clockChanges',
  seedCount: 18,
  createScenario: createClockChangeScenario,
  minimumCounts: {
    ...EVERY_CLOCK_CHANGE,
    'end.notification': 60,
    'end.overlay': 10,
    'start.notification': 10,
    ...(platform === 'ios' && { 'end.deferredNotification': 1 }),
  },
}));
