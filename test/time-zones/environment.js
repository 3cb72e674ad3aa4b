const { TestEnvironment } = require('jest-environment-node');

/** Sets the time zone here because a test sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = this.global.TIME_ZONE;
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
