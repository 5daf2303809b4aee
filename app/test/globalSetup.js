const { importServerModule } = require('./importServerModule');

module.exports = async () => {
  const { default: createTemplateDatabase } = await importServerModule('server/test/support/globalSetup.ts');
  await createTemplateDatabase();
};
