const { TestEnvironment } = require('jest-environment-node');

/** Expo replaces `fetch` with a native one, so Node's is kept where the test can put it back. */
module.exports = class extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    Object.assign(this.global, { nodeFetch: fetch, NodeWebSocket: require('ws') });
  }
};
