import type {JSX} from 'react';
import {Typography} from '../ui/Typography';

/** The longest IPv4 address. */
const MAX_FULL_SIZE_LENGTH = 15;

interface Props {
  host: string;
  resolvedIp?: string | null;
}

/** A host and its address in at most two lines, which fit in a field. */
export function HostLabel({host, resolvedIp}: Props): JSX.Element {
  const hasAddress = Boolean(resolvedIp) && resolvedIp !== host;
  return (
    <>
      <Typography
        size={host.length > MAX_FULL_SIZE_LENGTH ? 'small' : 'body'}
        isMono
        numberOfLines={
          hasAddress || host.length <= MAX_FULL_SIZE_LENGTH ? 1 : 2
        }>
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
