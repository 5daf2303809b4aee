import type { ReactElement } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { Notice } from '../../ui/Notice';
import type { ConnectFlow } from './useConnectFlow';
import { useViewers, viewerNames } from './useViewers';

/** Says what stopped a connection, and offers the ways past it. */
export function GuidanceCard({ flow }: { flow: ConnectFlow }): ReactElement | null {
  const { links, toasts } = usePorts();
  const { selected, downloadUrls, selectViewer } = useViewers();
  const { obstacle } = flow;
  if (!obstacle) return null;

  const { deviceId, destination } = obstacle;
  const name = viewerNames[selected];
  const otherViewer = selected === 'companion' ? 'alternative' : 'companion';
  const openInBrowser = { label: 'Open in browser', onPress: () => flow.connect(deviceId, 'browser') };
  const switchViewer = {
    label: 'Switch viewer',
    onPress(): void {
      selectViewer(otherViewer);
      flow.dismissObstacle();
      toasts.showSuccess(`Connect now uses ${viewerNames[otherViewer]}`);
    },
  };

  switch (obstacle.type) {
    case 'notInstalled': {
      const downloadUrl = downloadUrls[selected];
      const alternatives = `switch to ${viewerNames[otherViewer]}, or open the desktop in your browser.`;
      const getApp = {
        label: 'Get the app',
        disabled: !downloadUrl,
        onPress: () => void (downloadUrl && links.openUrl(downloadUrl)),
      };
      return (
        <Notice
          tone="warning"
          title={`${name} isn't installed`}
          text={
            downloadUrl
              ? `Get the app, ${alternatives}`
              : `It is not released yet. Until then, ${alternatives}`
          }
          actions={
            downloadUrl ? [getApp, switchViewer, openInBrowser] : [switchViewer, openInBrowser, getApp]
          }
        />
      );
    }
    case 'unconfirmed':
      return (
        <Notice
          title={`Open ${name}?`}
          text={`The app that opens gets access to this desktop. Continue only if you installed ${name} yourself.`}
          actions={[
            { label: 'Continue', onPress: () => flow.confirmCompanion(deviceId) },
            { label: 'Cancel', onPress: flow.dismissObstacle },
          ]}
        />
      );
    case 'unavailable':
      return (
        <Notice
          tone="warning"
          title={destination === 'browser' ? "Can't connect in the browser" : `Can't connect with ${name}`}
          text={obstacle.message}
          actions={destination === 'alternative' ? [openInBrowser, switchViewer] : [switchViewer]}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="critical"
          title="Couldn't connect"
          text={obstacle.message}
          actions={[{ label: 'Retry', onPress: () => flow.connect(deviceId, destination) }]}
        />
      );
  }
}
