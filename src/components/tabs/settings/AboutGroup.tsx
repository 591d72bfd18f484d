import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../../package.json';
import {Logo} from '../../ui/Logo';
import {Typography} from '../../ui/Typography';
import {SettingsGroup} from './SettingsGroup';

function Statement({title, text}: {title: string; text: string}): JSX.Element {
  return (
    <View accessible style={styles.statement}>
      <Typography>{title}</Typography>
      <Typography size="small" color="textSecondary">
        {text}
      </Typography>
    </View>
  );
}

export function AboutGroup(): JSX.Element {
  return (
    <SettingsGroup title="About">
      <View accessible style={styles.identity}>
        <Logo size={34} />
        <View>
          <Typography size="large" isBold>
            Pingtone
          </Typography>
          <Typography size="small" color="textSecondary">
            Version {version}
          </Typography>
        </View>
      </View>
      <Statement
        title="Your data stays on your phone"
        text="No account, no ads and no tracking. The only traffic is the pings you start and the lookup of the names you enter."
      />
      <Statement
        title="Fonts"
        text="Inter © The Inter Project Authors. JetBrains Mono © The JetBrains Mono Project Authors. Both are used under the SIL Open Font License 1.1."
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  statement: {gap: 2, paddingVertical: 6},
});
