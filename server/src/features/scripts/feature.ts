import type { scriptEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { createScript, deleteScript, listScripts, readScript, updateScript } from './scriptLibrary';

export function createScriptsFeature(services: Services): Feature<typeof scriptEndpoints> {
  const { database } = services;
  return {
    handlers: {
      listScripts: () => listScripts(database),
      getScript: ({ id }) => readScript(database, id),
      createScript: (input, request) => createScript(services, input, request),
      updateScript: (input, { actor }) => updateScript(services, input, actor),
      deleteScript: ({ id }, { actor }) => deleteScript(database, id, actor),
    },
  };
}
