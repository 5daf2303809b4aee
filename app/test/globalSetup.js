const { importServerModule } = require('./importServerModule');

module.exports = async () => {
  const { default: createTemplateDatabase } = await importServerModule('server/test/globalSetup.ts');
  await createTemplateDatabase();
};
