import { ApiError, extractGuestUrl, isViewerLink, type Viewer } from '@handrail/contract';
import { useRef, useState } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { usePreferences } from '../../session/usePreferences';
import { describeError } from '../../workspace/describeError';
import { useWrite } from '../../workspace/queries/useWrite';
import { saveRecentConnection } from '../../workspace/recentConnections';
import { ignoreStoreFailure } from '../../workspace/store/monitorWrites';
import { useWorkspace } from '../../workspace/Workspace';
import { useViewers } from './useViewers';

/** The browser opens the guest link that a companion link carries. */
type Destination = Viewer | 'browser';

type Obstacle = { deviceId: string; destination: Destination } & (
  | { type: 'notInstalled' | 'unconfirmed' }
  /** `unavailable`: another destination may work. `failed`: the same one may. */
  | { type: 'unavailable' | 'failed'; message: string }
);

export interface ConnectFlow {
  /** `destination` defaults to the selected viewer. */
  connect: (deviceId: string, destination?: Destination) => void;
  confirmCompanion: (deviceId: string) => void;
  isPending: boolean;
  /** What stopped the last attempt. */
  obstacle: Obstacle | undefined;
  dismissObstacle: () => void;
}

const viewerErrorCodes = ['viewerUnavailable', 'viewerNotPermitted'];

export function useConnectFlow(): ConnectFlow {
  const { links, clock } = usePorts();
  const { store } = useWorkspace();
  const { preferences, updatePreferences } = usePreferences();
  const { selected, installed } = useViewers();
  const [obstacle, setObstacle] = useState<Obstacle>();
  const attempt = useRef({ deviceId: '', destination: selected as Destination });

  async function openLink(link: string, viewer: Viewer): Promise<void> {
    const { deviceId, destination } = attempt.current;
    const url = destination === 'browser' ? extractGuestUrl(link) : isViewerLink(viewer, link) && link;
    if (!url) {
      setObstacle({
        deviceId,
        destination,
        type: 'failed',
        message: "The workspace sent a link that isn't safe to open",
      });
    } else if (await links.openUrl(url)) {
      const connectedAt = new Date(clock.getWallTime()).toISOString();
      await saveRecentConnection(store, { deviceId, viewer, connectedAt }).catch(ignoreStoreFailure);
    } else {
      setObstacle({
        deviceId,
        destination,
        type: 'unavailable',
        message: 'No app on this phone opened the link',
      });
    }
  }

  const createSession = useWrite('createRemoteSession', {
    showsErrorInline: true,
    onSuccess: ({ url }, { viewer = selected }) => openLink(url, viewer),
    onError(error) {
      const type =
        error instanceof ApiError && viewerErrorCodes.includes(error.code) ? 'unavailable' : 'failed';
      setObstacle({ ...attempt.current, type, message: describeError(error) });
    },
  });

  function requestLink(deviceId: string, destination: Destination): void {
    attempt.current = { deviceId, destination };
    setObstacle(undefined);
    createSession.submit({ id: deviceId, viewer: destination === 'browser' ? 'companion' : destination });
  }

  function isMissing(destination: Destination): boolean {
    return destination !== 'browser' && installed?.includes(destination) === false;
  }

  function connect(deviceId: string, destination: Destination = selected): void {
    if (createSession.isPending) return;
    if (isMissing(destination)) return setObstacle({ deviceId, destination, type: 'notInstalled' });
    // Any app can claim the companion's URL scheme, and its link opens the desktop without a password.
    const needsConfirmation = destination === 'companion' && !preferences.isCompanionConfirmed;
    if (needsConfirmation) return setObstacle({ deviceId, destination, type: 'unconfirmed' });
    requestLink(deviceId, destination);
  }

  const wasInstalledSince = obstacle?.type === 'notInstalled' && !isMissing(obstacle.destination);
  return {
    connect,
    confirmCompanion(deviceId) {
      updatePreferences({ isCompanionConfirmed: true });
      requestLink(deviceId, 'companion');
    },
    isPending: createSession.isPending,
    obstacle: wasInstalledSince ? undefined : obstacle,
    dismissObstacle: () => setObstacle(undefined),
  };
}
