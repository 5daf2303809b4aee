import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { AccountScreen } from '../features/accounts/AccountScreen';
import { ChangePasswordScreen } from '../features/accounts/ChangePasswordScreen';
import { WorkspacePolicyScreen } from '../features/accounts/WorkspacePolicyScreen';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { BatchScreen } from '../features/batches/BatchScreen';
import { CustomerEditorScreen } from '../features/customers/CustomerEditorScreen';
import { CustomersScreen } from '../features/customers/CustomersScreen';
import { DevicesScreen } from '../features/devices/DevicesScreen';
import { ProcessesScreen } from '../features/devices/ProcessesScreen';
import { JobScreen } from '../features/jobs/JobScreen';
import { JobsScreen } from '../features/jobs/JobsScreen';
import { ThresholdsScreen } from '../features/monitoring/ThresholdsScreen';
import { NoteEditorScreen } from '../features/notes/NoteEditorScreen';
import { NotificationSettingsScreen } from '../features/notifications/NotificationSettingsScreen';
import { CustomerRankingScreen } from '../features/overview/CustomerRankingScreen';
import { NeedsAttentionScreen } from '../features/overview/NeedsAttentionScreen';
import { RemoteAppScreen } from '../features/remote/RemoteAppScreen';
import { ScriptEditorScreen } from '../features/scripts/ScriptEditorScreen';
import { ScriptsScreen } from '../features/scripts/ScriptsScreen';
import { SearchResultsScreen } from '../features/search/SearchResultsScreen';
import { SecurityScreen } from '../features/security/SecurityScreen';
import { AddToTicketScreen } from '../features/tickets/AddToTicketScreen';
import { NewTicketScreen } from '../features/tickets/NewTicketScreen';
import { TicketScreen } from '../features/tickets/TicketScreen';
import { TicketsScreen } from '../features/tickets/TicketsScreen';
import { TimelineScreen } from '../features/timeline/TimelineScreen';
import { AlertScreen } from './screens/AlertScreen';
import { CustomerScreen } from './screens/CustomerScreen';
import { DeviceScreen } from './screens/DeviceScreen';
import type { Routes } from '../navigation/routes';
import { TabNavigator } from './TabNavigator';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

/** With Metro's inline requires, `getComponent` keeps a screen's modules unloaded until it opens. */
export const RootNavigator = memo(function RootNavigator(): ReactElement {
  return (
    <Navigator screenOptions={{ headerBackButtonDisplayMode: 'minimal' }}>
      <Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: 'Home' }} />
      <Screen name="SearchResults" getComponent={() => SearchResultsScreen} options={{ title: 'Results' }} />
      <Screen
        name="NeedsAttention"
        getComponent={() => NeedsAttentionScreen}
        options={{ title: 'Needs attention' }}
      />
      <Screen
        name="CustomerRanking"
        getComponent={() => CustomerRankingScreen}
        options={{ title: 'Customers by health' }}
      />
      <Screen name="Devices" getComponent={() => DevicesScreen} />
      <Screen name="Device" getComponent={() => DeviceScreen} />
      <Screen name="Processes" getComponent={() => ProcessesScreen} />
      <Screen name="Timeline" getComponent={() => TimelineScreen} />
      <Screen name="NoteEditor" getComponent={() => NoteEditorScreen} options={{ title: 'Note' }} />
      <Screen name="Customers" getComponent={() => CustomersScreen} />
      <Screen name="Customer" getComponent={() => CustomerScreen} />
      <Screen
        name="CustomerEditor"
        getComponent={() => CustomerEditorScreen}
        options={{ title: 'Edit customer' }}
      />
      <Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Screen name="Alert" getComponent={() => AlertScreen} />
      <Screen
        name="Thresholds"
        getComponent={() => ThresholdsScreen}
        options={{ title: 'Alert thresholds' }}
      />
      <Screen name="Tickets" getComponent={() => TicketsScreen} />
      <Screen name="Ticket" getComponent={() => TicketScreen} />
      <Screen name="NewTicket" getComponent={() => NewTicketScreen} options={{ title: 'New ticket' }} />
      <Screen name="Jobs" getComponent={() => JobsScreen} />
      <Screen name="Job" getComponent={() => JobScreen} />
      <Screen name="Batch" getComponent={() => BatchScreen} options={{ title: 'Bulk run' }} />
      <Screen
        name="AddToTicket"
        getComponent={() => AddToTicketScreen}
        options={{ title: 'Add to ticket' }}
      />
      <Screen name="Scripts" getComponent={() => ScriptsScreen} />
      <Screen
        name="ScriptEditor"
        getComponent={() => ScriptEditorScreen}
        options={({ route }) => ({ title: route.params.id ? 'Script' : 'New script' })}
      />
      <Screen
        name="NotificationSettings"
        getComponent={() => NotificationSettingsScreen}
        options={{ title: 'Notification settings' }}
      />
      <Screen name="Security" getComponent={() => SecurityScreen} />
      <Screen name="RemoteApp" getComponent={() => RemoteAppScreen} options={{ title: 'Remote App' }} />
      <Screen name="Account" getComponent={() => AccountScreen} />
      <Screen
        name="ChangePassword"
        getComponent={() => ChangePasswordScreen}
        options={{ title: 'Change password' }}
      />
      <Screen
        name="WorkspacePolicy"
        getComponent={() => WorkspacePolicyScreen}
        options={{ title: 'Workspace policy' }}
      />
    </Navigator>
  );
});
