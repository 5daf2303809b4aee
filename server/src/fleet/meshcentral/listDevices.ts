import { z } from 'zod';
import { FleetError } from '../FleetError';
import type { FleetListing } from '../records';
import type { ControlClient } from './control/ControlClient';
import type { ControlConnection } from './control/ControlConnection';
import { isAgentConnected, parseReply } from './control/messages';
import { readMeshes } from './directory';
import { optionalTimestamp } from './records/fields';
import { agentMeshType, nodeSchema, nodesReplySchema, convertToFleetDevice } from './records/nodes';

const pageOptions = { timeoutMs: 120_000 };
const nodeIdSchema = z.object({ _id: z.string() });
const lastConnectsReplySchema = z.object({ lastconnects: z.record(z.string(), optionalTimestamp) });

interface NodeRow {
  id: string | undefined;
  groupId: string;
  record: unknown;
  lastConnectedAt: Date | null;
}

interface NodePage {
  rows: NodeRow[];
  limit?: number;
  totalcount?: number;
}

export async function listDevices(client: ControlClient): Promise<FleetListing> {
  // A socket that has paged stops receiving events about devices outside its current page.
  const rows = await client.withDedicatedConnection(readAllPages);
  const meshes = (await readMeshes(client)).filter(({ mtype }) => mtype === agentMeshType);
  const groupIds = new Set(meshes.map(({ _id }) => _id));

  const listing: FleetListing = {
    groups: meshes.map(({ _id, name }) => ({ id: _id, name })),
    devices: [],
    malformedDeviceIds: [],
  };
  for (const { id, groupId, record, lastConnectedAt } of rows) {
    if (id === undefined || !groupIds.has(groupId)) continue;
    const { data: node } = nodeSchema.safeParse(record);
    if (node)
      listing.devices.push(
        convertToFleetDevice({ ...node, groupId }, isAgentConnected(node.conn) ? null : lastConnectedAt),
      );
    else listing.malformedDeviceIds.push(id);
  }
  return listing;
}

/**
 * MeshCentral pages by offset, so a device removed between two pages would hide another one. Consecutive pages
 * therefore overlap by one row, and a page that does not repeat exactly one row fails the listing.
 */
async function readAllPages(connection: ControlConnection): Promise<NodeRow[]> {
  let page = await readPage(connection, 0);
  const rows = [...page.rows];
  while (page.rows.length === page.limit) {
    const overlap = page.limit > 1 ? 1 : 0;
    const previousIds = new Set(page.rows.map(({ id }) => id));
    page = await readPage(connection, rows.length - overlap);
    const newRows = page.rows.filter(({ id }) => !previousIds.has(id));
    if (page.rows.length - newRows.length !== overlap)
      throw createPartialListingError('it changed between pages');
    for (const row of newRows) rows.push(row);
  }
  if (rows.length < (page.totalcount ?? 0)) {
    throw createPartialListingError(`it has ${rows.length} of ${page.totalcount} devices`);
  }
  return rows;
}

async function readPage(connection: ControlConnection, skip: number): Promise<NodePage> {
  const nodesReply = await connection.request({ action: 'nodes', skip }, pageOptions);
  const { nodes, ...paging } = parseReply(nodesReplySchema, nodesReply);
  // Covers the socket's current page.
  const lastConnectsReply = await connection.request({ action: 'lastconnects' }, pageOptions);
  const { lastconnects } = parseReply(lastConnectsReplySchema, lastConnectsReply);

  const rows = Object.entries(nodes).flatMap(([groupId, records]) =>
    records.map((record) => {
      const id = nodeIdSchema.safeParse(record).data?._id;
      return { id, groupId, record, lastConnectedAt: lastconnects[id ?? ''] ?? null };
    }),
  );
  // MeshCentral reports a failed database query as an empty list.
  if (rows.length === 0 && Object.keys(lastconnects).length > 0) {
    throw createPartialListingError('it is empty although devices have connection times');
  }
  return { rows, ...paging };
}

function createPartialListingError(reason: string): FleetError {
  return new FleetError('malformedResponse', `The device listing is incomplete: ${reason}`);
}
