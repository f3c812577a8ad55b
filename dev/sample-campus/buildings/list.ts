import type { Position } from '@campus/core/geo';
import { type Point, positionOf } from '../map/ground';

export type Footprint =
  'bar' | 'L' | 'T' | 'U' | 'H' | 'E' | 'cross' | 'court' | 'apse' | 'wedge' | 'oval' | 'bowl';

type Site = [
  name: string,
  x: number,
  y: number,
  footprint: Footprint,
  width: number,
  depth: number,
  turn: number,
];

// Unturned, a building's door is on its south side. Turns are anticlockwise, in degrees.
const sites = {
  ADMIN: ['Founders Hall', 0, -98, 'E', 80, 34, 180],
  LIB: ['Hartwell Library', 0, 150, 'T', 88, 50, 0],
  HUM: ['Ellison Humanities Hall', -80, 72, 'U', 66, 36, 90],
  MATH: ['Noether Mathematics Hall', -78, -18, 'bar', 60, 28, 90],
  SOC: ['Addams Social Sciences Hall', 80, 72, 'E', 66, 34, -90],
  BUS: ['Calloway School of Business', 85, -18, 'court', 60, 46, -90],
  CHAPEL: ['Wren Chapel', -92, -112, 'cross', 30, 48, 180],
  UNION: ['Prescott Student Union', 118, -115, 'apse', 84, 58, 180],
  BOOK: ['University Bookstore', 62, -205, 'L', 48, 30, 184],
  VISIT: ['Admissions and Visitor Center', -48, -205, 'T', 46, 30, 180],
  HEALTH: ['Blackwell Health Center', -160, -195, 'H', 58, 36, 168],
  CAREER: ['Student Services Building', -168, -112, 'L', 50, 34, 0],
  POLICE: ['Public Safety Building', -268, -142, 'bar', 38, 22, 150],
  SCI: ['Marsh Science Center', 188, 148, 'H', 82, 46, 0],
  ENG: ['Roebling Engineering Hall', 258, 52, 'E', 84, 40, -90],
  CHEM: ['Dalton Chemistry Building', 188, -26, 'U', 68, 38, 180],
  PHYS: ['Meitner Physics Laboratory', 98, 156, 'L', 52, 40, 0],
  CS: ['Hopper Computing Center', 104, 238, 'wedge', 62, 34, -8],
  BIO: ['Carson Life Sciences Building', 186, 220, 'bar', 58, 26, -22],
  GREEN: ['Botanical Greenhouses', 222, -112, 'cross', 46, 26, 215],
  ART: ['Cassatt Art Center', -196, 108, 'court', 64, 48, 0],
  MUSIC: ['Beach Music Hall', -274, 26, 'apse', 56, 46, 90],
  THEAT: ['Wilder Theater', -204, -42, 'wedge', 60, 40, 180],
  MUSEUM: ['Wrenfield Museum', -104, 158, 'cross', 54, 42, 0],
  EDU: ['Dewey School of Education', -196, 208, 'L', 56, 34, 22],
  LAW: ['Ashby School of Law', -78, 244, 'U', 70, 42, 6],
  LANG: ['International House', 34, 244, 'T', 40, 30, 0],
  DINE: ['Orchard Dining Commons', 2, 368, 'apse', 68, 48, 0],
  ALDER: ['Alder Hall', -112, 388, 'L', 64, 36, 100],
  BIRCH: ['Birch Hall', -104, 474, 'bar', 62, 22, 58],
  CEDAR: ['Cedar Hall', -14, 524, 'E', 76, 32, 4],
  ELM: ['Elm Hall', 88, 496, 'bar', 62, 22, -40],
  HAZEL: ['Hazel Hall', 122, 410, 'U', 64, 36, -92],
  LAUREL: ['Laurel Court', -222, 330, 'court', 62, 52, 26],
  PARKN: ['North Parking Garage', 226, 318, 'bar', 70, 42, -30],
  OBS: ['Mitchell Observatory', -352, 486, 'oval', 22, 22, 40],
  MAPLE: ['Maple Hall', 488, 178, 'U', 64, 36, 10],
  ROWAN: ['Rowan Hall', 572, 110, 'E', 70, 30, -84],
  WILLOW: ['Willow Hall', 476, 22, 'L', 58, 34, 172],
  MARKET: ['Creekside Market', 556, 22, 'wedge', 44, 30, 205],
  GRAD: ['Graduate Apartments', 540, 268, 'H', 72, 38, -14],
  NURS: ['Wald School of Nursing', 478, -128, 'T', 64, 40, 176],
  CHILD: ['Early Learning Center', 572, -132, 'L', 40, 28, 190],
  BOAT: ['Boathouse', 236, -338, 'bar', 30, 16, -80],
  ALUMNI: ['Alumni House', 152, -292, 'T', 36, 26, 196],
  INN: ['Wrenfield Inn', 66, -372, 'U', 60, 38, 90],
  CAFE: ['Gatehouse Café', -36, -392, 'L', 26, 20, -90],
  POST: ['Mail and Print Center', -44, -312, 'bar', 36, 24, -90],
  PARKS: ['South Parking Garage', -142, -318, 'bar', 78, 46, 172],
  FAC: ['Facilities Building', -262, -318, 'L', 56, 38, 160],
  PLANT: ['Central Energy Plant', -250, -388, 'T', 44, 32, -90],
  REC: ['Whitman Recreation Center', -428, 62, 'T', 84, 58, 88],
  POOL: ['Ederle Aquatic Center', -420, 166, 'wedge', 64, 42, 76],
  ARENA: ['Kessler Arena', -446, -72, 'oval', 96, 72, 94],
  STAD: ['Wren Stadium', -492, -284, 'bowl', 190, 128, 100],
  FIELD: ['Thorpe Field House', -552, 66, 'bar', 88, 50, 88],
  TENNIS: ['Gibson Tennis Pavilion', -372, 262, 'bar', 36, 18, 56],
} satisfies Record<string, Site>;

export type BuildingCode = keyof typeof sites;

export interface SampleBuilding extends Position {
  code: BuildingCode;
  name: string;
  site: { center: Point; footprint: Footprint; width: number; depth: number; turn: number };
}

export function sampleBuilding(code: BuildingCode): SampleBuilding {
  const [name, x, y, footprint, width, depth, turn] = sites[code];
  return { code, name, ...positionOf([x, y]), site: { center: [x, y], footprint, width, depth, turn } };
}

export const sampleBuildings = (Object.keys(sites) as BuildingCode[]).map(sampleBuilding);
