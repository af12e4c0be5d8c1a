export class FakeHaptics {
  tapCount = 0;
  isVibrating = false;

  playTap() {
    this.tapCount += 1;
  }

  startVibration() {
    this.isVibrating = true;
  }

  stopVibration() {
    this.isVibrating = false;
  }
}
