export function NewTicketScreen(): null {
  return null;
}
