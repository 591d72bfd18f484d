import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {JSX} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {Button} from './ui/Button';
import {EmptyState} from './ui/EmptyState';
import {Logo} from './ui/Logo';
import {Screen, TitleRow} from './ui/Screen';
import {ScrollPage} from './ui/ScrollPage';

export function CrashScreen({resetErrorBoundary}: FallbackProps): JSX.Element {
  return (
    <Screen header={<TitleRow title="Pingtone" leading={<Logo />} />}>
      <ScrollPage>
        <EmptyState
          glyph={CircleAlert}
          title="Something went wrong"
          message="This screen couldn't be shown. Your saved sessions and any running ping are not affected.">
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}
