const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');
const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

// By default V8 keeps the hidden classes of optimized code, and through them their realm, for two more collections.
setFlagsFromString('--retain-maps-for-n-gc=0');
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

const COLLECTION_THRESHOLD_BYTES = 300 * 1024 * 1024;

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    // The realm of a finished test file is unreachable, but it survives V8's incremental collections.
    if (process.memoryUsage().heapUsed > COLLECTION_THRESHOLD_BYTES) collectGarbage();
    await super.setup();
    // jest-expo replaces the network globals with native stubs. Tests reach the real server through Node's own.
    this.global.nodeFetch = fetch;
    this.global.NodeWebSocket = require('ws');
  }
};
