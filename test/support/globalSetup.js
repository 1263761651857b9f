// Far from Taiwan and with daylight saving, so that any use of the device's zone fails a test.
module.exports = () => {
  process.env.TZ = 'America/Los_Angeles';
};
