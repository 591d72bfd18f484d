import type {JSX} from 'react';
import {Screen, TitleRow} from '../../components/ui/Screen';

export function MonitorScreen(): JSX.Element {
  return <Screen header={<TitleRow title="Monitor" />}>{null}</Screen>;
}
