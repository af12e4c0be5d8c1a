import { describeSimulation } from './describeSimulation';
import { createPendingLimitScenario } from './scenarios';

describeSimulation('over the pending limit', platform => ({
  label: 'pendingLimit',
  seedCount: platform === 'ios' ? 6 : 3,
  createScenario: createPendingLimitScenario,
  minimumCounts: {
    'end.notification': 150,
    'start.notification': 100,
    'start.exempt.displacedByEnds': 1,
    'step.pressCardButton.start': 5,
    ...(platform === 'ios' && {
      'delivery.reminder': 3,
      'end.exempt.afterReminder': 10,
    }),
  },
}));
