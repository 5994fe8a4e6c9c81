import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { radii, spacing } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

const WIDTH = 320;
const HEIGHT = 200;
const ROAD_EDGES = [52, 268];
const LANE_LINES = [124, 196];
/** The leftmost lane keeps left and the other two keep right. */
const QUEUE_COLUMNS = [57, 167, 235];
const QUEUE_ROWS = [8, 74, 140];

function Vehicle({
  x,
  y,
  length,
  fill,
  windowFill,
}: {
  x: number;
  y: number;
  length: number;
  fill: string;
  windowFill: string;
}): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={28} height={length} rx={8} fill={fill} />
      <Rect x={4} y={11} width={20} height={9} rx={3} fill={windowFill} />
      <Rect x={5} y={length - 12} width={18} height={6} rx={2} fill={windowFill} />
    </G>
  );
}

/** Three lanes from above, with an ambulance between the leftmost lane and the next one. */
export function CorridorDiagram(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('safety.corridor.diagram')} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.inverseSurface} />
        <Rect x={44} width={232} height={HEIGHT} fill={colors.inverseSurfaceRaised} />
        <Rect x={94} width={64} height={HEIGHT} fill={colors.inverseSuccess} opacity={0.2} />
        {ROAD_EDGES.map((x) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={0}
            y2={HEIGHT}
            stroke={colors.inverseText}
            strokeWidth={2}
          />
        ))}
        {LANE_LINES.map((x) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={0}
            y2={HEIGHT}
            stroke={colors.inverseText}
            strokeWidth={2}
            strokeDasharray="14 14"
            opacity={0.3}
          />
        ))}
        {QUEUE_COLUMNS.flatMap((x) =>
          QUEUE_ROWS.map((y) => (
            <Vehicle
              key={`${x}/${y}`}
              x={x}
              y={y}
              length={52}
              fill={colors.inverseTextSecondary}
              windowFill={colors.inverseSurfaceRaised}
            />
          )),
        )}
        <Path
          d="M124 96V26m-13 14 13-14 13 14"
          stroke={colors.inverseSuccess}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Vehicle
          x={110}
          y={112}
          length={70}
          fill={colors.inverseText}
          windowFill={colors.primaryFill}
        />
        <Path d="M124 142v18m-9-9h18" stroke={colors.emergencyFill} strokeWidth={6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
