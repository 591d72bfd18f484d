import type {JSX} from 'react';
import {Screen, TitleRow} from '../../components/ui/Screen';

export function HistoryScreen(): JSX.Element {
  return <Screen header={<TitleRow title="History" />}>{null}</Screen>;
}
