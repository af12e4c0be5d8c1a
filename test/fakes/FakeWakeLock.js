export class FakeWakeLock {
  isAcquired = false;

  acquire() {
    this.isAcquired = true;
  }

  release() {
    this.isAcquired = false;
  }
}
