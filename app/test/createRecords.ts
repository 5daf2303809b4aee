import { insertAlert } from '../../server/test/support/records';
import type { Backend } from './backend';

/** An alert and a ticket on SRV-DC-01. */
export async function createRecords(workspace: Backend['workspace']) {
  const device = await workspace.findDevice('SRV-DC-01');
  const alert = await insertAlert(workspace, device, { createdAt: workspace.clock.getTime().toISOString() });
  const ticket = await workspace.technician.createTicket({
    customerId: device.customerId,
    deviceId: device.id,
    subject: 'Cannot print',
    details: 'The tray is empty.',
    requesterEmail: 'dana@northwind.example',
  });
  return { device, alert, ticket };
}
