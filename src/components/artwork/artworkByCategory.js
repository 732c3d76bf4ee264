import { ClassShapes } from './ClassShapes';
import { CourtShapes } from './CourtShapes';
import { EventShapes } from './EventShapes';
import { SessionShapes } from './SessionShapes';
import { TreatmentShapes } from './TreatmentShapes';

/** Shapes are drawn on a 400 by 260 canvas. `tileViewBox` is the square around their subject. */
export const ARTWORK_BY_CATEGORY = {
  class: {
    Shapes: ClassShapes,
    gradientColors: ['#10284A', '#2A5FA5'],
    tileViewBox: '270 63 130 130',
  },
  court: {
    Shapes: CourtShapes,
    gradientColors: ['#0C3B33', '#187A5A'],
    tileViewBox: '270 63 130 130',
  },
  event: {
    Shapes: EventShapes,
    gradientColors: ['#5E1E33', '#B8452C'],
    tileViewBox: '273 64 124 124',
  },
  session: {
    Shapes: SessionShapes,
    gradientColors: ['#0D3345', '#17708A'],
    tileViewBox: '263 62 140 140',
  },
  treatment: {
    Shapes: TreatmentShapes,
    gradientColors: ['#2B2263', '#6753C4'],
    tileViewBox: '257 48 150 150',
  },
};
