// A trigger sets the flag in the deleting transaction, so no caller or kill can omit it.
function buildTrigger(tableName: string): string {
  return `CREATE TRIGGER ${tableName}_request_compaction AFTER DELETE ON ${tableName} BEGIN
  INSERT INTO stored_values (key, json) VALUES ('database.isCompactionPending', 'true')
    ON CONFLICT DO NOTHING;
END;`;
}

export const compactionMigration = ['confessions', 'check_ins', 'verse_notes']
  .map(buildTrigger)
  .join('\n');
