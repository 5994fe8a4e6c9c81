import Castle from 'lucide-react-native/icons/castle';
import Cctv from 'lucide-react-native/icons/cctv';
import CctvOff from 'lucide-react-native/icons/cctv-off';
import Construction from 'lucide-react-native/icons/construction';
import EvCharger from 'lucide-react-native/icons/ev-charger';
import Fuel from 'lucide-react-native/icons/fuel';
import Landmark from 'lucide-react-native/icons/landmark';
import Milestone from 'lucide-react-native/icons/milestone';
import Mountain from 'lucide-react-native/icons/mountain';
import RouteOff from 'lucide-react-native/icons/route-off';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Toilet from 'lucide-react-native/icons/toilet';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

/** The road pictograms that Ionicons lacks. */
const PICTOGRAMS = {
  castle: Castle,
  cctv: Cctv,
  'cctv-off': CctvOff,
  construction: Construction,
  'ev-charger': EvCharger,
  fuel: Fuel,
  landmark: Landmark,
  milestone: Milestone,
  mountain: Mountain,
  'route-off': RouteOff,
  'shower-head': ShowerHead,
  toilet: Toilet,
  'traffic-cone': TrafficCone,
  truck: Truck,
  utensils: Utensils,
};

/** Matches the line weight of Ionicons' outline style. */
const PICTOGRAM_STROKE_WIDTH = 1.6;

export type PictogramName = keyof typeof PICTOGRAMS;

interface PictogramProps {
  name: PictogramName;
  color: string;
  size: number;
}

/** Separate from `Icon`, so that the SVG library loads only when a pictogram is first drawn. */
export function Pictogram({ name, color, size }: PictogramProps): ReactNode {
  const Glyph = PICTOGRAMS[name];
  return <Glyph color={color} size={size} strokeWidth={PICTOGRAM_STROKE_WIDTH} />;
}
