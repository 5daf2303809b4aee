export function CustomerMonitoring(_props: { customerId: string }): null {
  return null;
}
