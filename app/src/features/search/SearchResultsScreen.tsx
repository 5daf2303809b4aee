export function SearchResultsScreen(): null {
  return null;
}
