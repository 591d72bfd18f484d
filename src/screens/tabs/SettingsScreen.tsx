import type {JSX} from 'react';
import {StorageBanner} from '../../components/session/StorageBanner';
import {AboutGroup} from '../../components/tabs/settings/AboutGroup';
import {AppearanceGroup} from '../../components/tabs/settings/AppearanceGroup';
import {HistoryLimitGroup} from '../../components/tabs/settings/HistoryLimitGroup';
import {ProbeGroup} from '../../components/tabs/settings/ProbeGroup';
import {SonarGroup} from '../../components/tabs/settings/SonarGroup';
import {FormPage, KeyboardFrame} from '../../components/ui/FormPage';
import {Screen, TitleRow} from '../../components/ui/Screen';

export function SettingsScreen(): JSX.Element {
  return (
    <KeyboardFrame>
      <Screen header={<TitleRow title="Settings" />}>
        <FormPage>
          <StorageBanner />
          <ProbeGroup />
          <SonarGroup />
          <AppearanceGroup />
          <HistoryLimitGroup />
          <AboutGroup />
        </FormPage>
      </Screen>
    </KeyboardFrame>
  );
}
