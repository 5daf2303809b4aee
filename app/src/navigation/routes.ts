import type { AlertState, DeviceStatus, RecordKind } from '@handrail/contract';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type DeviceSegment = 'health' | 'inventory' | 'software' | 'services' | 'notes' | 'jobs';

export type TabRoutes = {
  Overview: undefined;
  Search: undefined;
  Favorites: undefined;
  Notifications: undefined;
  More: undefined;
};

/** Features link to each other through these routes, never by import. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SearchResults: { kind: RecordKind; query: string };
  NeedsAttention: undefined;
  CustomerRanking: undefined;
  Devices: { customerId?: string; status?: DeviceStatus };
  Device: { id: string; segment?: DeviceSegment };
  Processes: { deviceId: string };
  Timeline: { deviceId: string };
  NoteEditor: { deviceId: string; note?: { id: string; body: string } };
  Customers: undefined;
  Customer: { id: string };
  CustomerEditor: { id: string };
  Alerts: { state?: AlertState };
  Alert: { id: string };
  Thresholds: { customerId?: string };
  Tickets: { customerId?: string };
  Ticket: { id: string };
  NewTicket: { customerId?: string; deviceId?: string };
  Jobs: undefined;
  Job: { id: string };
  Batch: { id: string };
  AddToTicket: { jobId: string };
  Scripts: undefined;
  ScriptEditor: { id?: string };
  NotificationSettings: undefined;
  Security: undefined;
  RemoteApp: undefined;
  Account: undefined;
  ChangePassword: undefined;
  WorkspacePolicy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
