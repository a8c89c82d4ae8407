import type { Position } from '../geometry.ts';
import { corner, halfWidth, OLD_TOWN_EDGE, onSide, SIDES } from './town-plan.ts';

export interface Way {
  name: string;
  kind: 'major_road' | 'minor_road' | 'canal';
  line: Position[];
  /** The sides that are lined with houses: 1 is left, going along the line, and -1 is right. */
  houses: readonly number[];
}

const BOTH = [1, -1];
const FIRST_STREET_OUT = 700;
const STREET_SPACING = 80;
const LANE_SPACING = 200;
export const MARKET_EDGE = 60;
export const CANAL_OUT = 290;

const words = (text: string): string[] => text.split(', ');

/** By side. A quarter has one street for each name, and lanes named after the same. */
const QUARTER_NAMES = [
  'Wieken, Korenmolen, Maalsteen, Molenaars, Zaagmolen, Oliemolen, Stelling',
  'Tulp, Narcis, Krokus, Anjer, Dahlia, Iris, Lelie, Klaproos, Hyacint, Aster',
  'Rembrandt, Vermeer, Jan Steen, Frans Hals, Ruysdael, Mondriaan, Breitner, Mesdag',
  'Kievit, Grutto, Reiger, Lepelaar, Merel, Zwaluw, Fuut',
  'Anker, Kompas, Scheepmakers, Zeilmakers, Touwslagers, Loodsen, Schippers',
  'Botter, Paling, Haring, Snoekbaars, Kotter, Fuiken, Spiering, Aak',
].map(words);
const GATE_ROADS = words('Urker, Enkhuizer, Wester, Edammer, Marker, Muider');
const SINGELS = words('Molen, Noorder, Wester, Vogel, Haven, Ooster');
const CANALS = words('Heren, Prinsen, Brouwers, Lijnbaans, Keizers, Bier');
const OLD_STREETS = [
  'Kaasstraat, Kerkstraat, Waagstraat, Hoogstraat, Vismarkt, Breestraat',
  'Bakkerstraat, Kloosterstraat, Weeshuisstraat, Schoolstraat, Zoutstraat, Kuiperstraat',
  'Molenwal, Noorderwal, Westerwal, Doelenwal, Havenwal, Oosterwal',
].map(words);
const ALLEYS = words('Kaars, Bagijnen, Smids, Pomp, Kraan, Lombard');

export const quarterEdge = (side: number): number =>
  FIRST_STREET_OUT + ((QUARTER_NAMES[side]?.length ?? 1) - 1) * STREET_SPACING;

const alongSide = (side: number, out: number): Position[] => [
  corner(side, out),
  corner(side + 1, out),
];

function street(name: string, line: Position[], houses: readonly number[] = []): Way {
  return { name, kind: 'minor_road', line, houses };
}

function oldTown(side: number): Way[] {
  const canal = `${CANALS[side]}gracht`;
  const [inner, middle, wall] = OLD_STREETS.map((names) => names[side] ?? '');
  return [
    street('Grote Markt', alongSide(side, MARKET_EDGE), [-1]),
    street(`${inner}`, alongSide(side, 160), BOTH),
    street(`${middle}`, alongSide(side, 218), BOTH),
    street(canal, alongSide(side, CANAL_OUT - 16), [1]),
    { name: canal, kind: 'canal', line: alongSide(side, CANAL_OUT), houses: [] },
    street(canal, alongSide(side, CANAL_OUT + 16), [-1]),
    street(`Achter de ${wall}`, alongSide(side, 365), BOTH),
    street(`${wall}`, alongSide(side, 424), [1]),
    street(`${ALLEYS[side]}steeg`, [onSide(side, 160), onSide(side, 424)]),
    street(`${GATE_ROADS[side]}poort`, [corner(side, MARKET_EDGE), corner(side, 424)]),
    street(`${SINGELS[side]}brug`, [onSide(side, 424), onSide(side, OLD_TOWN_EDGE)]),
  ];
}

function quarter(side: number, dike: Position): Way[] {
  const names = QUARTER_NAMES[side] ?? [];
  const edge = quarterEdge(side);
  const streets = names.map((name, index) =>
    street(`${name}straat`, alongSide(side, FIRST_STREET_OUT + index * STREET_SPACING), BOTH),
  );
  const lanes = [-2, -1, 0, 1, 2, 3].map((step, index) => {
    const across = (step - 0.5) * LANE_SPACING;
    const start = Math.max(OLD_TOWN_EDGE, Math.abs(across) / halfWidth(1));
    return street(`${names.at(-1 - index)}laan`, [
      onSide(side, start, across),
      onSide(side, edge, across),
    ]);
  });
  return [
    {
      name: `${SINGELS[side]}singel`,
      kind: 'major_road',
      line: alongSide(side, OLD_TOWN_EDGE),
      houses: [-1],
    },
    {
      name: `${GATE_ROADS[side]}weg`,
      kind: 'major_road',
      line: [corner(side, OLD_TOWN_EDGE), dike],
      houses: [],
    },
    ...streets,
    ...lanes,
  ];
}

/** `dikeAt` gives the point where the main road of a side reaches the dike. */
export function townWays(dikeAt: (side: number) => Position): Way[] {
  return SIDES.flatMap((side) => [...oldTown(side), ...quarter(side, dikeAt(side))]);
}
