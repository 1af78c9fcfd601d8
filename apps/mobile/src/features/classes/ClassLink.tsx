export function ClassLink(): null {
  return null;
}
