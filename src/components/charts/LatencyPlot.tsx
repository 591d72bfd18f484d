import {memo, useId, type JSX} from 'react';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {BAND_THRESHOLDS_MS, getLatencyBand} from '../../domain/latency';
import {useColors} from '../../hooks/useTheme';
import {
  buildPlotPaths,
  createRttScale,
  type PlotPoint,
  type PlotSize,
} from './plotGeometry';

export const MARKER_RADIUS = 4;

const {moderate, high, critical} = BAND_THRESHOLDS_MS;

/** Two stops just apart change the color without a blend. */
const STOP_DISTANCE_MS = 0.1;
const GRADIENT_STOPS = [
  [moderate - STOP_DISTANCE_MS, 'lowFill'],
  [moderate, 'moderateFill'],
  [high - STOP_DISTANCE_MS, 'moderateFill'],
  [high, 'highFill'],
  [critical - STOP_DISTANCE_MS, 'highFill'],
  [critical, 'criticalFill'],
] as const;

interface GradientProps {
  id: string;
  axisMaxMs: number;
  height: number;
}

/** Colors a path by height, so that one path shows all four latency bands. */
const BandGradient = memo(function BandGradient({
  id,
  axisMaxMs,
  height,
}: GradientProps) {
  const colors = useColors();
  const getY = createRttScale(axisMaxMs, height);
  return (
    <Defs>
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        x2={0}
        y1={getY(0)}
        y2={getY(critical)}>
        {GRADIENT_STOPS.map(([rttMs, color]) => (
          <Stop
            key={rttMs}
            offset={rttMs / critical}
            stopColor={colors[color]}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
});

/** Most paths of a healthy connection are empty, and stay so. */
const PlotPath = memo(Path);

interface Props extends PlotSize {
  points: readonly PlotPoint[];
  axisMaxMs: number;
  lossWidth: number;
  strokeWidth: number;
  /** A reply to highlight with a dot. */
  marker?: PlotPoint;
}

/** RTT as a line colored by band, with a red band at each loss. */
export function LatencyPlot({
  points,
  axisMaxMs,
  width,
  height,
  lossWidth,
  strokeWidth,
  marker,
}: Props): JSX.Element {
  const colors = useColors();
  const gradientId = useId();
  const paint = `url(#${gradientId})`;
  const paths = buildPlotPaths(points, height, lossWidth);
  const markerBand =
    marker?.entry.status === 'ok'
      ? getLatencyBand(marker.entry.rttMs)
      : 'critical';
  return (
    <Svg width={width} height={height} fill="none">
      <BandGradient id={gradientId} axisMaxMs={axisMaxMs} height={height} />
      <PlotPath
        d={paths.lossBands}
        fill={colors.criticalFill}
        fillOpacity={0.22}
      />
      <PlotPath d={paths.area} fill={paint} fillOpacity={0.12} />
      <PlotPath
        d={paths.line}
        stroke={paint}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <PlotPath
        d={paths.dots}
        stroke={paint}
        strokeWidth={2 * strokeWidth}
        strokeLinecap="round"
      />
      <PlotPath d={paths.lossTicks} fill={colors.criticalFill} />
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS}
          fill={colors[`${markerBand}Fill`]}
        />
      )}
    </Svg>
  );
}
