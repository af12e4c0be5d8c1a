export interface Haptics {
  playTap(): void;
  /** Vibrates repeatedly until `stopVibration`. */
  startVibration(): void;
  stopVibration(): void;
}
