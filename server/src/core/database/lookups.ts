import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';

export function lookUpName<Name extends string | null = string>(
  table: 'accounts' | 'customers' | 'devices',
  idColumn: string,
): RawBuilder<Name> {
  return sql`(select named.name from ${sql.table(table)} named where named.id = ${sql.ref(idColumn)})`;
}

/** The columns that name the device of a record and that device's customer. */
export function lookUpDeviceNames(
  deviceIdColumn: string,
): [
  AliasedRawBuilder<string, 'deviceName'>,
  AliasedRawBuilder<string, 'customerId'>,
  AliasedRawBuilder<string, 'customerName'>,
] {
  const customerId = sql<string>`(select d.customer_id from devices d where d.id = ${sql.ref(deviceIdColumn)})`;
  return [
    lookUpName('devices', deviceIdColumn).as('deviceName'),
    customerId.as('customerId'),
    sql<string>`(select c.name from customers c where c.id = ${customerId})`.as('customerName'),
  ];
}
