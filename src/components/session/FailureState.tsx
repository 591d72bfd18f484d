import type {JSX} from 'react';
import type {SessionErrorCode} from '../../domain/session';
import {useAppStores} from '../../hooks/useAppStores';
import {useIsOnline} from '../../hooks/useVisibleStore';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {FAILURES} from './failures';

interface Props {
  host: string;
  errorCode: SessionErrorCode;
}

export function FailureState({host, errorCode}: Props): JSX.Element {
  const {sessionController} = useAppStores();
  const {glyph, title, message} = FAILURES[errorCode];
  return (
    <EmptyState glyph={glyph} title={title} message={message}>
      <Button
        label="Try again"
        variant="secondary"
        disabled={!useIsOnline()}
        onPress={() => sessionController.start(host)}
      />
    </EmptyState>
  );
}
