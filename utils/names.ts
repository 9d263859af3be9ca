export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/u, '');
}
