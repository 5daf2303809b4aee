import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from '../ports/Ports';
import { PortsContext } from '../ports/PortsContext';
import { SessionContext } from '../session/SessionContext';
import { SessionManager } from '../session/SessionManager';
import { darkTheme, lightTheme, ThemeContext } from '../ui/theme';
import { connectQueryFocus } from '../workspace/connectQueryFocus';
import { DateFormatterProvider } from './DateFormatterProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { PendingTargetProvider } from './pendingTarget';
import { SessionGate } from './SessionGate';

export function App({ ports }: { ports: Ports }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [sessionManager] = useState(() => new SessionManager(ports));
  useEffect(() => sessionManager.start(), [sessionManager]);
  useEffect(() => connectQueryFocus(ports.lifecycle), [ports]);

  return (
    <PortsContext value={ports}>
      <SessionContext value={sessionManager}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary crashReporter={ports.crashReporter}>
                <PendingTargetProvider>
                  <DateFormatterProvider>
                    <SessionGate />
                  </DateFormatterProvider>
                </PendingTargetProvider>
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </SessionContext>
    </PortsContext>
  );
}
