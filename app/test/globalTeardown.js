const { importServerModule } = require('./importServerModule');

module.exports = async () => {
  const { dropTestDatabases } = await importServerModule('server/test/globalSetup.ts');
  await dropTestDatabases();
};
