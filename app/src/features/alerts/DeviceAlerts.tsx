export function DeviceAlerts(_props: { deviceId: string }): null {
  return null;
}
