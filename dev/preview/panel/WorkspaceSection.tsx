import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { setFleetReachable, workspaceQuery } from './devRoutes';
import { PanelSection } from './PanelSection';

export function WorkspaceSection(): ReactElement {
  const workspace = useQuery(workspaceQuery);
  const fleetChange = useMutation({ mutationFn: setFleetReachable });
  const copy = useMutation({ mutationFn: (text: string) => navigator.clipboard.writeText(text) });
  const error = workspace.error ?? fleetChange.error ?? copy.error;

  function renderCopyButton(text: string): ReactElement {
    return (
      <button className="copy" onClick={() => copy.mutate(text)}>
        <code>{text}</code>
        <span>{copy.isSuccess && copy.variables === text ? 'Copied' : 'Copy'}</span>
      </button>
    );
  }

  return (
    <PanelSection title="Workspace" open>
      {workspace.data?.accounts.map(({ role, email, password }) => (
        <div key={email} className="account">
          <span>{role}</span>
          {renderCopyButton(email)}
          {renderCopyButton(password)}
        </div>
      ))}
      <div className="field">
        <span>
          Fleet{' '}
          {fleetChange.isSuccess && (
            <span className="muted">{fleetChange.variables ? 'reachable' : 'unreachable'}</span>
          )}
        </span>
        <button onClick={() => fleetChange.mutate(false)}>Disconnect</button>
        <button onClick={() => fleetChange.mutate(true)}>Reconnect</button>
      </div>
      {error && <p role="alert">{error.message}</p>}
    </PanelSection>
  );
}
