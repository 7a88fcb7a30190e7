export function DeviceControls() {
  return null;
}
