import { z } from 'zod';
import { FleetError } from '../FleetError';
import type { FleetDevice, FleetListing } from '../records';
import { recoverFrom } from '../recoverFrom';
import type { ControlClient } from './control/ControlClient';
import type { ControlConnection } from './control/ControlConnection';
import { parseReply } from './control/messages';
import { readMeshes } from './directory';
import { optionalTimestamp } from './records/fields';
import { agentMeshType, nodeSchema, nodesReplySchema, convertToFleetDevice } from './records/nodes';

const pageOptions = { timeoutMs: 120_000 };
const nodeIdSchema = z.object({ _id: z.string() });
const lastConnectsReplySchema = z.object({ lastconnects: z.record(z.string(), z.unknown()) });

interface NodeRow {
  id: string | undefined;
  groupId: string;
  /** Undefined when the record is malformed. */
  device: FleetDevice | undefined;
}

interface NodePage {
  rows: NodeRow[];
  limit?: number;
  totalcount?: number;
}

export async function listDevices(client: ControlClient): Promise<FleetListing> {
  const meshIds = (await readMeshes(client)).map(({ _id }) => _id);
  // A socket that has paged stops receiving events about devices outside its current page.
  const rows = await client.withDedicatedConnection((connection) => readAllGroups(connection, meshIds));
  // Read again, because a device may have moved to a group that was created meanwhile.
  const meshes = (await readMeshes(client)).filter(({ mtype }) => mtype === agentMeshType);
  const groupIds = new Set(meshes.map(({ _id }) => _id));

  const listing: FleetListing = {
    groups: meshes.map(({ _id, name }) => ({ id: _id, name })),
    devices: [],
    malformedDeviceIds: [],
  };
  for (const { id, groupId, device } of rows) {
    if (id === undefined || !groupIds.has(groupId)) continue;
    if (device) listing.devices.push(device);
    else listing.malformedDeviceIds.push(id);
  }
  return listing;
}

/** By default MeshCentral does not page, so asking for one group at a time is what limits a reply's size. */
async function readAllGroups(connection: ControlConnection, meshIds: string[]): Promise<NodeRow[]> {
  const rowsById = new Map<string | undefined, NodeRow>();
  for (const meshid of meshIds) {
    // A group that was deleted meanwhile is refused.
    const page = await readPage(connection, { meshid }).catch(recoverFrom(['refused'], null));
    // Where MeshCentral pages, "lastconnects" covers only pages of the whole list.
    if (page?.limit) return readAllPages(connection);
    for (const row of page?.rows ?? []) rowsById.set(row.id, row);
  }

  // One reply names every device that has ever connected. It reveals those that moved to a group that was
  // already read, and those of a group whose query failed.
  const lastConnects = await readLastConnects(connection);
  for (const id of Object.keys(lastConnects)) {
    if (rowsById.has(id)) continue;
    const [row] = (await readPage(connection, { id })).rows;
    if (!row) throw createPartialListingError(`${id} has a connection time but no record`);
    rowsById.set(id, row);
  }
  const rows = [...rowsById.values()];
  setLastSeenTimes(rows, lastConnects);
  return rows;
}

/**
 * MeshCentral pages by offset, so a device removed between two pages would hide another one. Consecutive pages
 * therefore overlap by one row, and a page that does not repeat exactly one row fails the listing.
 */
async function readAllPages(connection: ControlConnection): Promise<NodeRow[]> {
  let page = await readPageAt(connection, 0);
  const rows = [...page.rows];
  while (page.rows.length === page.limit) {
    const overlap = page.limit > 1 ? 1 : 0;
    const previousIds = new Set(page.rows.map(({ id }) => id));
    page = await readPageAt(connection, rows.length - overlap);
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

async function readPageAt(connection: ControlConnection, skip: number): Promise<NodePage> {
  const page = await readPage(connection, { skip });
  const lastConnects = await readLastConnects(connection);
  if (page.rows.length === 0 && Object.keys(lastConnects).length > 0) {
    throw createPartialListingError('it is empty although devices have connection times');
  }
  setLastSeenTimes(page.rows, lastConnects);
  return page;
}

/** MeshCentral reports a failed database query as an empty list. The full records are not kept. */
async function readPage(
  connection: ControlConnection,
  selection: { meshid: string } | { id: string } | { skip: number },
): Promise<NodePage> {
  const reply = await connection.request({ action: 'nodes', ...selection }, pageOptions);
  const { nodes, ...paging } = parseReply(nodesReplySchema, reply);
  const rows = Object.entries(nodes).flatMap(([groupId, records]) =>
    records.map((record) => {
      const { data: node } = nodeSchema.safeParse(record);
      const device = node && convertToFleetDevice({ ...node, groupId }, null);
      return { id: nodeIdSchema.safeParse(record).data?._id, groupId, device };
    }),
  );
  return { rows, ...paging };
}

/** Times by device id. Covers the socket's current page, or every device where MeshCentral does not page. */
async function readLastConnects(connection: ControlConnection): Promise<Record<string, unknown>> {
  const reply = await connection.request({ action: 'lastconnects' }, pageOptions);
  return parseReply(lastConnectsReplySchema, reply).lastconnects;
}

function setLastSeenTimes(rows: NodeRow[], lastConnects: Record<string, unknown>): void {
  for (const { device } of rows) {
    if (device && !device.online) device.lastSeenAt = optionalTimestamp.parse(lastConnects[device.id]);
  }
}

function createPartialListingError(reason: string): FleetError {
  return new FleetError('malformedResponse', `The device listing is incomplete: ${reason}`);
}
