export const searchMigration = `SELECT 1;`;
