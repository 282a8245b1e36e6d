import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads and writes `toISOString` strings, like the domain's instants. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
