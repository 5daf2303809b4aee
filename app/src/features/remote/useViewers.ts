import { viewers, viewerSchemes, type Viewer } from '@handrail/contract';
import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { usePorts } from '../../ports/PortsContext';
import { usePreferences } from '../../session/usePreferences';

export const viewerNames: Record<Viewer, string> = { companion: 'Handrail Remote', alternative: 'RustDesk' };

// RustDesk is not on Google Play.
const rustDeskDownloadUrl =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/us/app/rustdesk-remote-desktop/id1581225015'
    : 'https://github.com/rustdesk/rustdesk/releases';

interface Viewers {
  selected: Viewer;
  /** Undefined until the first detection ends. */
  installed: Viewer[] | undefined;
  /** Null for a viewer that is not released. */
  downloadUrls: Record<Viewer, string | null>;
  selectViewer: (viewer: Viewer) => void;
}

/** Detects the installed viewers on mount and on every return to the foreground. */
export function useViewers(): Viewers {
  const { links, settings } = usePorts();
  const { preferences, updatePreferences } = usePreferences();
  const { data: installed } = useQuery({
    queryKey: ['installedViewers'],
    async queryFn() {
      const results = await Promise.all(viewers.map((viewer) => links.canOpenScheme(viewerSchemes[viewer])));
      return viewers.filter((_viewer, index) => results[index]);
    },
    refetchOnWindowFocus: true,
  });

  return {
    selected: preferences.viewer ?? (installed?.includes('companion') ? 'companion' : 'alternative'),
    installed,
    downloadUrls: { companion: settings.companionStoreUrl, alternative: rustDeskDownloadUrl },
    selectViewer: (viewer) => updatePreferences({ viewer }),
  };
}
