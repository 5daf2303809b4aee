/** What a person's linked fleet user may do to one device. An empty set still makes the device visible. */
export const deviceRights = [
  'readInventory',
  'readSoftware',
  /** Read services and processes. */
  'inspect',
  /** Control services and end processes. */
  'control',
  'runCommands',
  'power',
  'wake',
  'viewDesktop',
  'controlDesktop',
  /** Create a guest link. */
  'shareDesktop',
] as const;

export type DeviceRight = (typeof deviceRights)[number];
