const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Expo replaces the network with stubs; the tests need Node's own to reach the server. */
module.exports = class extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetwork = { fetch, FormData, Blob, AbortController, AbortSignal };
  }
};
