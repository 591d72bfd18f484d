import {extent} from 'd3-array';
import {line} from 'd3-shape';
import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {LatencyBand} from '../../domain/latency';
import type {SparklinePoint} from '../../domain/session';
import {useColors} from '../../hooks/useTheme';

const LOSS_MARK_SIZE = 3;
const INSET = LOSS_MARK_SIZE / 2;

/** Keeps the noise of a local network from looking like spikes. */
const MIN_AXIS_MAX_MS = 10;

interface Props {
  points: readonly SparklinePoint[];
  band: LatencyBand;
  width: number;
  height: number;
}

/** The RTT peaks of a session on an axis from 0, with a dot below each loss. */
export const Sparkline = memo(function Sparkline({
  points,
  band,
  width,
  height,
}: Props) {
  const colors = useColors();
  const stepWidth = (width - 2 * INSET) / Math.max(points.length - 1, 1);
  const [lowestMs = 0, peakMs = 0] = extent(points, point => point.maxMs);
  // Twice the lowest value puts a steady connection at half height.
  const axisMaxMs = Math.max(peakMs, 2 * lowestMs, MIN_AXIS_MAX_MS);
  const baseline = height - 2 * LOSS_MARK_SIZE;
  const getX = (index: number) => INSET + index * stepWidth;

  const rttPath = line<SparklinePoint>()
    .defined(({maxMs}) => maxMs !== null)
    .x((_, index) => getX(index))
    .y(({maxMs}) => baseline - ((maxMs ?? 0) / axisMaxMs) * (baseline - INSET))(
    points,
  );
  const lossPath = points
    .map(({hasLoss}, index) =>
      hasLoss ? `M${getX(index)},${height - INSET}h0.01` : '',
    )
    .join('');

  return (
    <Svg width={width} height={height} fill="none">
      {rttPath ? (
        <Path
          d={rttPath}
          stroke={colors[`${band}Fill`]}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : null}
      {lossPath ? (
        <Path
          d={lossPath}
          stroke={colors.criticalFill}
          strokeWidth={LOSS_MARK_SIZE}
          strokeLinecap="round"
        />
      ) : null}
    </Svg>
  );
});
