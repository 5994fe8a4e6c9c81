const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: ['android', 'ios', 'web'],
  extra: { feedPort: process.env.FEED_PORT },
};
