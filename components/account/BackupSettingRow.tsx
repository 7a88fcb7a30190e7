export function BackupSettingRow() {
  return null;
}
