import type {JSX} from 'react';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {Typography} from '../ui/Typography';

/** The characters that fit on one line of the field at full size. */
const MAX_SHORT_LENGTH = {regular: 15, compact: 11, narrow: 8};

interface Props {
  host: string;
  resolvedIp?: string | null;
}

/** A host and its address in at most two lines, which fit in a field. */
export function HostLabel({host, resolvedIp}: Props): JSX.Element {
  const hasAddress = Boolean(resolvedIp) && resolvedIp !== host;
  const isShort = host.length <= MAX_SHORT_LENGTH[useLayoutClass().widthClass];
  return (
    <>
      <Typography
        size={isShort ? 'body' : 'small'}
        isMono
        numberOfLines={hasAddress || isShort ? 1 : 2}>
        {host}
      </Typography>
      {hasAddress && (
        <Typography
          size="caption"
          color="textSecondary"
          isMono
          numberOfLines={1}>
          {resolvedIp}
        </Typography>
      )}
    </>
  );
}
