export type SqlParameters = (string | number)[] | Record<string, string | number>;

/** The bundled, read-only SQLite database of tiles, places and countries (docs/map.md). */
export interface MapDatabase {
  getAllAsync: <Row>(sql: string, parameters: SqlParameters) => Promise<Row[]>;
}

/** Opens the database on the first call; later calls resolve to the same connection. */
export type OpenMapDatabase = () => Promise<MapDatabase>;

/** Memoizes `connect`. A failure is not memoized, so the next call tries again. */
export function shareConnection(connect: () => Promise<MapDatabase>): OpenMapDatabase {
  let connection: Promise<MapDatabase> | undefined;
  return () => {
    connection ??= connect().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    return connection;
  };
}
