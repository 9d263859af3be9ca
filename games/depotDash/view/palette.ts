export const palette = {
  grass: '#14463a',
  grassPatch: '#185242',
  concrete: '#3c4a4c',
  road: '#212b2d',
  roadSpeckle: '#2c383a',
  white: '#f2f6f6',
  steel: '#a3b0b1',
  black: '#0b1213',
  amber: '#f5c46b',
  red: '#e0483e',
  orange: '#ff8a3d',
  teal: '#5ce0d2',
  shadow: 'rgba(4, 10, 10, 0.38)',
  highlight: 'rgba(255, 255, 255, 0.16)',
  foliage: ['#0e372d', '#1f6b4f', '#2c825e'],
  containers: ['#b5482f', '#2b5fa8', '#c9912e', '#1f8a7d', '#7d8a8c', '#7a4a9e'],
} as const;

// prettier-ignore
const TRUCK_COLORS = ['#5ce0d2', '#ff8a8a', '#a9b6ff', '#f5c46b', '#7adb96', '#f59ce0', '#6cc6ff', '#ffa45c'];

export function getTruckColor(playerIndex: number): string {
  return TRUCK_COLORS[playerIndex % TRUCK_COLORS.length] as string;
}
