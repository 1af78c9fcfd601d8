export function AdCard(): null {
  return null;
}
