import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ActionLauncherProvider } from '../features/actions/ActionLauncherProvider';
import { NotificationListener } from '../features/notifications/NotificationListener';
import { Cover } from '../features/security/Cover';
import { CurrentTimeProvider } from '../records/currentTime';
import { useTheme, type Theme } from '../ui/theme';
import { WorkspaceContext, type Workspace } from '../workspace/Workspace';
import { Banners } from './Banners';
import { PendingTargetOpener } from './pendingTarget';
import { preloadOverview } from './preloadOverview';
import { RootNavigator } from './RootNavigator';

interface WorkspaceRootProps {
  workspace: Workspace;
  onExitDemo: () => void;
}

function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    fonts: DefaultTheme.fonts,
    dark: theme.isDark,
    colors: {
      primary: theme.tones.accent.color,
      background: theme.colors.background,
      card: theme.colors.surface,
      text: theme.colors.text,
      border: theme.colors.separator,
      notification: theme.tones.critical.color,
    },
  };
}

/** Every screen that shows workspace data. It is unmounted while the app is locked or signed out. */
export function WorkspaceRoot({ workspace, onExitDemo }: WorkspaceRootProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isPreloaded, setIsPreloaded] = useState(false);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    void preloadOverview(workspace).then(() => setIsPreloaded(true));
    const stopWorkspace = workspace.start();
    return () => {
      stopWorkspace();
      workspace.queryClient.clear();
    };
  }, [workspace]);

  if (!isPreloaded) return <Cover />;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <CurrentTimeProvider>
          <Banners onExitDemo={onExitDemo}>
            <NavigationContainer theme={navigationTheme} onReady={() => setIsNavigationReady(true)}>
              <ActionLauncherProvider>
                <RootNavigator />
              </ActionLauncherProvider>
              {isNavigationReady && <PendingTargetOpener />}
              <NotificationListener />
            </NavigationContainer>
          </Banners>
        </CurrentTimeProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
