import initSqlJs from 'sql.js';

/** The native module returns blobs as ArrayBuffers. */
function readRow(statement) {
  return statement.get().map((value) => (ArrayBuffer.isView(value) ? value.buffer : value));
}

class NativeStatement {
  statement;

  async runAsync(_database, primitiveParams, blobParams, isPositional) {
    const params = { ...primitiveParams, ...blobParams };
    this.statement.bind(isPositional ? Object.values(params) : params);
    return { firstRowValues: this.statement.step() ? readRow(this.statement) : [] };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(readRow(this.statement));
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  sqlite;
  fileBytes;

  constructor(_path, _options, fileBytes) {
    this.fileBytes = fileBytes;
  }

  async initAsync() {
    const { Database } = await initSqlJs();
    this.sqlite = new Database(this.fileBytes);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.sqlite.prepare(sql);
  }
}

/** The part of expo-sqlite's native module that the app uses, on real SQLite in memory. */
export const nativeSqlite = {
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
};
