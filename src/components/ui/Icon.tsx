import Ionicons from '@expo/vector-icons/Ionicons';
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
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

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

type PictogramName = keyof typeof PICTOGRAMS;
export type IconName = PictogramName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

function isPictogram(name: IconName): name is PictogramName {
  return name in PICTOGRAMS;
}

function renderGlyph(name: IconName, color: string, size: number): ReactNode {
  if (!isPictogram(name)) return <Ionicons name={name} color={color} size={size} />;
  const Pictogram = PICTOGRAMS[name];
  return <Pictogram color={color} size={size} strokeWidth={PICTOGRAM_STROKE_WIDTH} />;
}

/** Decorative: the control or text next to it carries the accessible name. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      {renderGlyph(name, colors[color], size)}
    </View>
  );
}
