import type {JSX} from 'react';
import {Screen, TitleRow} from '../components/ui/Screen';

export function SessionDetailScreen(): JSX.Element {
  return <Screen header={<TitleRow title="Session" />}>{null}</Screen>;
}
