const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);
const { runServerCommand } = require('./serverProcess');

/** jest-expo replaces the network globals with native stubs. Tests reach the real server through Node's own. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    this.global.NodeWebSocket = require('ws');
    this.global.runServerCommand = runServerCommand;
  }
};
