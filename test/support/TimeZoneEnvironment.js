const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

// Jest gives tests a copy of process.env, so only the environment can set TZ.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts every test in UTC and exposes the global `setTimeZone(timeZone)`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone('UTC');
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone('UTC');
    }
  }
};
