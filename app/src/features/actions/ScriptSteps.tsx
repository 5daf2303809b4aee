import { defineVariables, type ScriptSummary } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { mapQuery } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';
import { ScriptPickerSheet } from './ScriptPickerSheet';
import { ScriptVariablesSheet } from './ScriptVariablesSheet';
import type { ParameterStepsProps } from './steps';

/** Asks for a script and its values, unless `initialParameters` and the defaults supply them, then confirms it. */
export function ScriptSteps({
  sheet,
  platforms,
  initialParameters,
  renderConfirmation,
}: ParameterStepsProps): ReactElement {
  const scripts = mapQuery(useResponse('listScripts', {}), ({ items }) =>
    items.filter(({ supportedOs }) => supportedOs.some((platform) => platforms.includes(platform))),
  );
  const [parameters, setParameters] = useState(initialParameters);
  const [isEditing, setIsEditing] = useState(false);

  function selectScript(selected: ScriptSummary): void {
    setParameters({ scriptId: selected.id });
    setIsEditing(selected.parameters.length > 0);
  }

  const script = scripts.data?.find(
    ({ id, builtInKey }) => id === parameters.scriptId || builtInKey === parameters.builtInKey,
  );
  if (!script) return <ScriptPickerSheet sheet={sheet} scripts={scripts} onSelect={selectScript} />;

  const { data: variables } = defineVariables(script.parameters).safeParse(parameters.variables ?? {});
  if (isEditing || !variables) {
    return (
      <ScriptVariablesSheet
        sheet={sheet}
        script={script}
        initialVariables={variables}
        onSubmit={(typedVariables) => {
          setParameters({ scriptId: script.id, variables: typedVariables });
          setIsEditing(false);
        }}
      />
    );
  }

  const values = script.parameters.map(({ name, label }) => ({ label, value: variables[name] ?? '' }));
  return renderConfirmation({
    label: script.name,
    destructive: script.destructive,
    consequence: script.description || (script.destructive ? 'This script is marked as destructive.' : null),
    input: {
      actionKey: 'runScript',
      parameters: { scriptId: script.id, scriptVersion: script.version, variables },
    },
    form: values.length > 0 ? { values, onEdit: () => setIsEditing(true) } : undefined,
  });
}
