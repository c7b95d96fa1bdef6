import type { RunQuery, SqlStatement } from '../platform/services';

export async function selectHidesCompleted(
  runQuery: RunQuery,
  entryId: string,
): Promise<boolean> {
  const rows = await runQuery(
    'SELECT 1 FROM entryPreferences WHERE entryId = ? AND hidesCompleted',
    [entryId],
  );
  return rows.length > 0;
}

export function buildHidesCompletedStatement(
  entryId: string,
  hidesCompleted: boolean,
): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO entryPreferences (entryId, hidesCompleted) VALUES (?, ?)',
    parameters: [entryId, Number(hidesCompleted)],
  };
}
