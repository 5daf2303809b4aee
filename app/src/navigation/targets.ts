import { alertListTarget, notificationListTarget, type Target, type TargetType } from '@handrail/contract';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { Routes } from './routes';

const routesByTargetType: Record<Exclude<TargetType, 'workspace'>, keyof Routes> = {
  device: 'Device',
  alert: 'Alert',
  ticket: 'Ticket',
  job: 'Job',
  batch: 'Batch',
  customer: 'Customer',
};

export function createOpenAction({ targetType, targetId }: Target): NavigationAction {
  if (targetType !== 'workspace') return StackActions.push(routesByTargetType[targetType], { id: targetId });
  if (targetId === alertListTarget.targetId) return StackActions.push('Alerts', { state: 'open' });
  const screen = targetId === notificationListTarget.targetId ? 'Notifications' : 'Overview';
  return StackActions.popTo('Tabs', { screen });
}
