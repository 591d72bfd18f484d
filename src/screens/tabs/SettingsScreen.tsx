import type {JSX} from 'react';
import {Screen, TitleRow} from '../../components/ui/Screen';

export function SettingsScreen(): JSX.Element {
  return <Screen header={<TitleRow title="Settings" />}>{null}</Screen>;
}
