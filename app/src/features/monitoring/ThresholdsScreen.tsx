export function ThresholdsScreen(): null {
  return null;
}
