export function CustomerRankingScreen(): null {
  return null;
}
