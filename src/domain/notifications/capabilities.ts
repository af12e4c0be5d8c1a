/** The behaviour of a platform's scheduler that the plan must account for. */
export interface SchedulerCapabilities {
  maxPendingCount: number;
  /**
   * `wallTime`: triggers match a local clock reading.
   * `instant`: triggers hold an instant, and weekly ones repeat every 168 hours.
   */
  timeBase: 'wallTime' | 'instant';
  /** Whether each delivery runs the app's code, which then renews the plan. */
  wakesOnDelivery: boolean;
}

export const IOS_CAPABILITIES: SchedulerCapabilities = {
  maxPendingCount: 64,
  timeBase: 'wallTime',
  wakesOnDelivery: false,
};

export const ANDROID_CAPABILITIES: SchedulerCapabilities = {
  maxPendingCount: 50,
  timeBase: 'instant',
  wakesOnDelivery: true,
};
