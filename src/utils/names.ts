export function getFirstName(displayName: string): string {
  return displayName.split(/\s/)[0] ?? displayName;
}
