import {rollup} from 'd3-array';
import type {JSX} from 'react';
import Svg, {Path} from 'react-native-svg';
import {getLatencyBand} from '../../domain/latency';
import {getPitchHz, MAX_PITCH_HZ} from '../../domain/pitch';
import type {Reply} from '../../domain/reply';
import {useColors} from '../../hooks/useTheme';

export const BAR_STEP = 7;
export const BARS_HEIGHT = 30;
const BAR_WIDTH = 4;
const SLOT_COUNT = 80;
const WIDTH = SLOT_COUNT * BAR_STEP;

/** Round caps turn a segment of this length into a dot. */
const DOT_LENGTH = 0.1;

/** `slotIndex` counts from the right. */
function buildSegment(slotIndex: number, length: number): string {
  const x = WIDTH - (slotIndex + 0.5) * BAR_STEP;
  return `M${x} ${((BARS_HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
}

function getBarLength(reply: Reply): number {
  return reply.status === 'ok'
    ? (getPitchHz(reply.rttMs) / MAX_PITCH_HZ) * BARS_HEIGHT - BAR_WIDTH
    : DOT_LENGTH;
}

/** One bar per reply, its height following the pitch. A loss is a red dot. */
export function ToneBars({replies}: {replies: readonly Reply[]}): JSX.Element {
  const colors = useColors();
  const slots = Array.from({length: SLOT_COUNT}, (_, index) => {
    const reply = replies.at(-1 - index);
    const band =
      reply?.status === 'ok' ? getLatencyBand(reply.rttMs) : 'critical';
    return {
      color: reply ? (`${band}Fill` as const) : ('separator' as const),
      segment: buildSegment(index, reply ? getBarLength(reply) : DOT_LENGTH),
    };
  });
  const paths = rollup(
    slots,
    group => group.map(slot => slot.segment).join(''),
    slot => slot.color,
  );
  return (
    <Svg width={WIDTH} height={BARS_HEIGHT}>
      {Array.from(paths, ([color, path]) => (
        <Path
          key={color}
          d={path}
          stroke={colors[color]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
