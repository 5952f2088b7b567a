const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test gets only a copy of `process.env`, so it changes the phone's time zone through this global. */
module.exports = class ZonedEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.setPhoneZone = (zone) => void (process.env.TZ = zone);
  }
};
