const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { importServerModule } = require('./importServerModule');

/** Runs outside Jest's sandbox, which would resolve and compile the server's modules as React Native code. */
async function startBackend(workspaceOptions) {
  const { startWorkspace } = await importServerModule('server/test/support/workspace.ts');
  const { startGateway } = await importServerModule('dev/workspace/gateway.ts');
  const workspace = await startWorkspace(workspaceOptions);
  return { workspace, gateway: await startGateway(workspace.apiUrl) };
}

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  /** A killed app never clears its timers, and they would keep Jest from exiting. */
  timers = [];

  async setup() {
    await super.setup();
    this.global.startBackend = startBackend;
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
