export type ItemKind = 'fuel' | 'cone' | 'oil';

export interface Layout {
  name: string;
  /** Control points of the closed centre line. The first is on the start line. */
  points: readonly (readonly [x: number, y: number])[];
  /** `lapRatio` runs from 0 to 1, and `offset` is the distance to the right of the centre line. */
  items: readonly (readonly [kind: ItemKind, lapRatio: number, offset: number])[];
}

// prettier-ignore
const DEPOT_CIRCUIT: Layout = {
  name: 'Depot Circuit',
  points: [
    [1050, 1130], [1480, 1130], [1760, 1050], [1860, 790], [1850, 430], [1730, 200], [1490, 180],
    [1340, 350], [1295, 600], [1120, 745], [940, 610], [900, 360], [740, 185], [430, 170],
    [200, 300], [170, 540], [285, 745], [265, 950], [400, 1105], [680, 1130],
  ],
  items: [
    ['fuel', 0.07, 36], ['cone', 0.1, -40], ['cone', 0.106, -28], ['cone', 0.112, -40],
    ['oil', 0.21, -22], ['fuel', 0.26, 34], ['cone', 0.385, 8], ['cone', 0.39, 24],
    ['fuel', 0.47, -34], ['oil', 0.53, 26], ['cone', 0.645, -6], ['cone', 0.65, -24],
    ['cone', 0.655, -42], ['fuel', 0.67, 30], ['oil', 0.8, -18], ['fuel', 0.87, 0],
  ],
};

// prettier-ignore
const YARD_SPRINT: Layout = {
  name: 'Yard Sprint',
  points: [[400, 450], [530, 410], [575, 300], [530, 190], [400, 150], [290, 150], [170, 190], [125, 300], [170, 410], [290, 450]],
  items: [['fuel', 0.25, -30], ['cone', 0.52, 0], ['fuel', 0.75, -30]],
};

/** The listing's URL selects the short track with `?track=sprint`. */
export function selectLayout(query: string): Layout {
  return new URLSearchParams(query).get('track') === 'sprint' ? YARD_SPRINT : DEPOT_CIRCUIT;
}
