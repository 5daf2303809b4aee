import { targetTypes, type TargetType } from '@handrail/contract';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { z } from 'zod';

export const targetSchema = z.object({
  targetType: z.enum(targetTypes),
  targetId: z.string().regex(/^[\w-]{1,64}$/),
});

/** The record that a notification or a link points to. */
export type Target = z.output<typeof targetSchema>;

const routesByTargetType: Record<Exclude<TargetType, 'workspace'>, string> = {
  device: 'Device',
  alert: 'Alert',
  ticket: 'Ticket',
  job: 'Job',
  batch: 'Batch',
  customer: 'Customer',
};

export function createOpenAction({ targetType, targetId }: Target): NavigationAction {
  if (targetType === 'workspace') return StackActions.popTo('Tabs', { screen: 'Overview' });
  return StackActions.push(routesByTargetType[targetType], { id: targetId });
}

/** Parses `handrail://<type>/<id>`. */
export function parseTargetLink(url: string): Target | undefined {
  const [, targetType, targetId] = /^handrail:\/\/([^/]+)\/([^/]+)$/.exec(url) ?? [];
  return targetSchema.safeParse({ targetType, targetId }).data;
}
