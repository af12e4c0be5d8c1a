import type { AlertCommand } from '../../domain/commands';
import { EXTEND_AMOUNTS_SEC } from '../../domain/settings';
import { formatExtendLabel } from '../../utils/formatDuration';

export interface NotificationAction {
  id: string;
  title: string;
  command: AlertCommand;
}

const STOP_ACTION: NotificationAction = {
  id: 'stop',
  title: 'Stop',
  command: { type: 'stopAlert' },
};

const COMPLETE_ACTION: NotificationAction = {
  id: 'complete',
  title: 'Complete',
  command: { type: 'complete' },
};

/** The id holds the amount, because the setting can change after delivery. */
function createExtendAction(extendSec: number): NotificationAction {
  return {
    id: `extend-${extendSec}`,
    title: formatExtendLabel(extendSec),
    command: { type: 'extend', extendSec },
  };
}

export function listActions(extendSec: number | null): NotificationAction[] {
  return extendSec === null
    ? [STOP_ACTION, COMPLETE_ACTION]
    : [STOP_ACTION, createExtendAction(extendSec), COMPLETE_ACTION];
}

export function findActionCommand(
  actionId: string | undefined,
): AlertCommand | undefined {
  return EXTEND_AMOUNTS_SEC.flatMap(listActions).find(
    action => action.id === actionId,
  )?.command;
}
