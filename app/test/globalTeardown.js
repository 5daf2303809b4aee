const { importServerModule } = require('./importServerModule');

module.exports = async () => {
  const { dropTestDatabases } = await importServerModule('server/test/support/globalSetup.ts');
  await dropTestDatabases();
};
