// Tests control the stand-ins, and read what they recorded, through `preview.*` in localStorage.

export function getSetting(name: string): string | null {
  return localStorage.getItem(`preview.${name}`);
}

export function setSetting(name: string, value: string): void {
  localStorage.setItem(`preview.${name}`, value);
}

export function removeSetting(name: string): void {
  localStorage.removeItem(`preview.${name}`);
}
