export function AddToTicketScreen(): null {
  return null;
}
