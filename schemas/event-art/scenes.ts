import type { EventCategory } from '../events.ts';
import { box, fill, heart, leaves, oval, stroke, tulip, type Layer } from './shapes.ts';

const awningStripe = (index: number): string =>
  `M${27 + index * 11} 22h11L${29 + index * 15.5} 42a7.75 7 0 0 1 -15.5 0z`;

/** A stall with cheeses and a bucket of tulips. */
const market = [
  stroke('bark', 3, 'M22 44V105M98 44V105'),
  fill('red', ...[0, 2, 4].map(awningStripe)),
  fill('paper', ...[1, 3, 5].map(awningStripe)),
  fill('gold', box(28, 71, 28, 10, 5), box(31, 52, 22, 9, 4.5)),
  fill('yellow', box(27, 61, 28, 10, 5), 'M56 81v-9l14 -4v13z'),
  stroke('green', 1.6, 'M82 74L76 64M83 74V62M84 74L90 64'),
  fill('rose', tulip(75, 66), tulip(91, 66)),
  fill('red', tulip(83, 64)),
  fill('delft', 'M75 71h16l-2 10h-12z'),
  fill('wood', box(21, 84, 78, 18)),
  fill('bark', box(17, 81, 86, 5, 2)),
  fill('paper', box(49, 89.5, 22, 9, 2)),
  stroke('red', 1.6, 'M54 94h12'),
];

/** A guitar and a drum under party lights. */
const music = [
  stroke('wire', 1, 'M-120 6q40 22 80 2q34 16 66 2q40 18 80 0q32 16 62 -2q36 20 72 0'),
  fill(
    'yellow',
    oval(-80, 19, 3),
    oval(-8, 19, 3),
    oval(66, 22, 3),
    oval(136, 19, 3),
    oval(204, 20, 3),
  ),
  fill('rose', oval(-58, 17, 3), oval(14, 17, 3), oval(88, 19, 3), oval(156, 15, 3)),
  fill('orange', oval(38, 87, 20, 19), oval(41, 63, 14.5, 14)),
  stroke('bark', 6, 'M40 70L44.5 32'),
  stroke('bark', 9, 'M44.7 31L45.5 24'),
  fill('ink', oval(39.6, 74, 6.5), box(30, 91, 15, 4, 2)),
  stroke('cream', 0.7, 'M36 92L43.4 28M39 92L46.2 28'),
  fill('paper', box(66, 82, 36, 22, 3)),
  stroke('delft', 1.6, 'M68 85l5.3 16l5.3 -16l5.4 16l5.4 -16l5.3 16l5.3 -16'),
  fill('red', box(64, 80, 40, 5, 2.5), box(64, 101, 40, 5, 2.5)),
  stroke('wood', 2.2, 'M72 76L98 69'),
  stroke('wire', 2.2, 'M77 57V39l17 -4V53M77 44l17 -4'),
  fill('wire', oval(73.5, 57.5, 4.6, 3.8), oval(90.5, 53.5, 4.6, 3.8)),
];

/** A ball before the goal, and an orange corner flag. */
const sport = [
  stroke(
    'paper',
    0.8,
    'M28 40V102M40 40V102M52 40V102M64 40V102M76 40V102M16 52H88M16 64H88M16 76H88M16 88H88',
  ),
  stroke('paper', 4, 'M16 103V40H88V103'),
  stroke('wire', 2, 'M99 106V24'),
  fill('orange', 'M98 23v20l-28 -11z'),
  fill('paper', oval(56, 84, 24)),
  fill(
    'ink',
    'M56 75l8.6 6.2l-3.3 10.1h-10.6l-3.3 -10.1z',
    'M48 61.4a24 24 0 0 1 16 0l-8 5.6zM75 69.4a24 24 0 0 1 5 15.2l-7.8 -5.9z',
    'M75.8 97.6a24 24 0 0 1 -13 9.4l3.2 -9.2zM49.2 107a24 24 0 0 1 -13 -9.4l9.8 0.2z',
    'M32 84.6a24 24 0 0 1 5 -15.2l2.8 9.3z',
  ),
  stroke(
    'ink',
    1.4,
    oval(56, 84, 24),
    'M56 75v-8M64.6 81.2l7.6 -2.5M61.3 91.3l4.7 6.5M50.7 91.3l-4.7 6.5M47.4 81.2l-7.6 -2.5',
  ),
];

/** Two children with balloons in a cargo bike. */
const children = [
  stroke('wire', 0.9, 'M60 68Q62 54 56 42M60 68Q70 52 76 36M60 68Q84 58 93 48'),
  fill('red', oval(55, 32, 9, 11), box(65, 66, 14, 12, 5)),
  fill('yellow', oval(77, 25, 9.5, 11.5), box(83, 68, 13, 10, 5)),
  fill('rose', oval(96, 40, 8, 10)),
  fill('skin', oval(72, 61, 6.5)),
  fill('wood', oval(89.5, 63.5, 6)),
  fill('gold', 'M65.2 61a6.8 7.5 0 0 1 13.6 0q-5 -1 -7 -4q-2 3 -6.6 4z', oval(64, 62, 2.4)),
  fill(
    'ink',
    'M83.2 63a6.3 7 0 0 1 12.6 0q-6 -5 -12.6 0z',
    oval(72, 62, 0.8),
    oval(76, 62, 0.8),
    oval(89.5, 64.5, 0.8),
    oval(93, 64.5, 0.8),
  ),
  stroke('wire', 2.6, oval(25, 93, 13), oval(97, 97, 9), 'M28 66h10M53 63h-7'),
  stroke('delft', 3, 'M25 93L36 75M25 93H42L33 68M42 93L53 80M53 63V96H88L97 97'),
  fill('orange', 'M56 74h46q-3 14 -16 19h-30z'),
  fill('paper', heart(74, 89, 5)),
];

/** A painting in the manner of De Stijl, beside a pile of books. */
const culture = [
  stroke('wood', 3.5, 'M49 16L28 105M51 16L72 105'),
  fill('paper', box(22, 26, 56, 54)),
  fill('red', box(40, 26, 38, 34)),
  fill('delft', box(22, 60, 18, 20)),
  fill('yellow', box(66, 60, 12, 20)),
  stroke('ink', 2.4, box(22, 26, 56, 54), 'M40 26V80M22 60H78M22 42H40M66 60V80'),
  fill('bark', box(18, 81, 64, 4.5, 2)),
  fill('delft', box(74, 98, 34, 8, 2)),
  fill('orange', box(78, 90, 28, 8, 2)),
  fill('green', box(82, 82, 26, 8, 2)),
  stroke('paper', 2.4, 'M81 102h24M81 94h18M88 86h17'),
];

/** A watering can over a bed of tulips. */
const volunteering = [
  stroke('green', 2, 'M58 104V84M77 104V76M96 104V82'),
  fill('green', leaves(58, 104), leaves(77, 104), leaves(96, 104)),
  fill('yellow', tulip(58, 86)),
  fill('red', tulip(77, 78)),
  fill('rose', tulip(96, 84)),
  fill('bark', box(46, 102, 62, 6, 3)),
  stroke('gold', 4, 'M28 31C12 26 6 50 22 54'),
  stroke('orange', 5, 'M48 54L73 38'),
  fill(
    'orange',
    'M31 22l26 10q2 1 1.5 3l-8 33q-1 3 -4 2l-29 -11q-3 -1 -1.5 -4l12 -31q1 -2.5 3 -2z',
  ),
  fill('gold', 'M70 36l7 -7l6 13l-10 1z'),
  fill('paper', heart(37, 55, 8)),
  stroke('delft', 2, 'M86 35l4 2M95 41l3 4M100 52l1 4M86 45l2 4M91 56l1 4M80 50v4'),
];

/** Two Delft cups in conversation, and a stroopwafel. */
const meeting = [
  fill('yellow', box(16, 22, 44, 26, 10), 'M28 46h12l-8 11z'),
  fill('rose', box(66, 34, 38, 24, 10), 'M80 56h11l-3 10z'),
  fill('ink', oval(28, 35, 2.4), oval(38, 35, 2.4), oval(48, 35, 2.4)),
  fill('paper', heart(85, 52.5, 6.5)),
  stroke('delft', 3.2, 'M23 78c-13 -2 -12 15 3 15M98 82c12 -2 11 13 -3 13'),
  fill(
    'paper',
    'M21 71h36v12c0 12 -7 19 -18 19s-18 -7 -18 -19zM66 76h33v9c0 11 -6 17 -16.5 17s-16.5 -6 -16.5 -17z',
  ),
  fill(
    'delft',
    box(21, 73, 36, 3),
    box(66, 77, 33, 3),
    tulip(39, 94),
    heart(82.5, 95, 5.5),
    box(19, 101, 40, 4.5, 2),
    box(64, 101, 37, 4.5, 2),
  ),
  fill('gold', oval(39, 69, 21, 5)),
  stroke(
    'bark',
    0.7,
    'M24 70l9 -4M30 72l13 -6M40 72l11 -5M49 71.5l6 -2.5M25 67l11 5M34 66l13 6M45 66l9 4',
  ),
];

const SAILS =
  'M64 41L84 21l8 8l-20 20zM65 49L85 69l-8 8l-20 -20zM56 49L36 69l-8 -8l20 -20zM55 41L35 21l8 -8l20 20z';

/** A windmill among the bulb fields. */
const other = [
  fill('bark', 'M50 48h20l9 56h-38z'),
  fill('ink', 'M48 50a12 14 0 0 1 24 0z'),
  fill('yellow', 'M55 104v-9a5 5 0 0 1 10 0v9z', box(57.5, 66, 5, 7, 2)),
  stroke('wood', 2.4, 'M37 83h46M41 83l3 8M79 83l-3 8'),
  fill('paper', SAILS),
  stroke(
    'wood',
    0.9,
    SAILS,
    'M71 34l8 8M78 27l8 8M72 56l-8 8M79 63l-8 8M49 56l-8 -8M42 63l-8 -8M48 34l8 -8M41 27l8 -8',
  ),
  stroke('wire', 2.2, 'M34 19L86 71M86 19L34 71'),
  fill('red', oval(60, 45, 3.5), box(-120, 103, 360, 5), tulip(20, 92), tulip(104, 94)),
  fill('yellow', box(-120, 108, 360, 5.5), tulip(91, 90)),
  fill('rose', box(-120, 113.5, 360, 6.5), tulip(32, 96)),
  stroke('green', 1.6, 'M20 92v10M32 96v6M91 90v12M104 94v8'),
];

export const SCENES: Record<EventCategory, Layer[]> = {
  market,
  music,
  sport,
  children,
  culture,
  volunteering,
  meeting,
  other,
};
