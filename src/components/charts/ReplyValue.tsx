import type {JSX} from 'react';
import {formatRtt, getLatencyBand} from '../../domain/latency';
import type {Reply} from '../../domain/reply';
import {Measurement} from '../ui/Measurement';

/** The RTT of the reply that a chart highlights, or its status if it was lost. */
export function ReplyValue({reply}: {reply: Reply}): JSX.Element {
  return reply.status === 'ok' ? (
    <Measurement
      value={formatRtt(reply.rttMs)}
      unit="ms"
      color={`${getLatencyBand(reply.rttMs)}Text`}
    />
  ) : (
    <Measurement value={reply.status} color="criticalText" />
  );
}
