import { viewers } from '@handrail/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { StatusLabel } from '../../ui/StatusLabel';
import { useConnection } from '../../workspace/useWorkspaceStatus';
import { useViewers, viewerNames } from './useViewers';

export function RemoteAppScreen(): ReactElement {
  const { links } = usePorts();
  const isDemo = useConnection() === 'demo';
  const { selected, installed, downloadUrls, selectViewer } = useViewers();

  const viewerRows = viewers.map((viewer) => {
    const status = installed?.includes(viewer) ? (
      <StatusLabel label="Installed" tone="positive" />
    ) : (
      <StatusLabel label={downloadUrls[viewer] ? 'Not installed' : 'Not released yet'} tone="neutral" />
    );
    const content = { title: viewerNames[viewer], subtitle: installed && status };
    if (isDemo) return <Row key={viewer} {...content} />;
    return (
      <ChoiceRow
        key={viewer}
        {...content}
        checked={viewer === selected}
        onPress={() => selectViewer(viewer)}
      />
    );
  });
  const downloadRows = viewers.flatMap((viewer) => {
    const url = downloadUrls[viewer];
    if (!url || installed?.includes(viewer) !== false) return [];
    return (
      <Row
        key={viewer}
        icon={Download}
        iconTone="accent"
        title={`Get ${viewerNames[viewer]}`}
        onPress={() => void links.openUrl(url)}
      />
    );
  });

  return (
    <Screen>
      <Section
        title="Connect opens"
        footer="RustDesk must also run on the device, and asks for its own password. Handrail Remote connects through MeshCentral."
      >
        {viewerRows}
      </Section>
      {downloadRows.length > 0 && <Section>{downloadRows}</Section>}
    </Screen>
  );
}
