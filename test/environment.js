const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Exposes the real process's time zone: Jest gives a test only a copy of process.env. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('Europe/London');
  }
};
