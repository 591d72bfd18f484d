import Globe from 'lucide-react-native/icons/globe';
import Play from 'lucide-react-native/icons/play';
import Router from 'lucide-react-native/icons/router';
import Star from 'lucide-react-native/icons/star';
import type {JSX} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {QUICK_PICKS, ROUTER_HOST} from '../../../domain/host';
import {useFavorites} from '../../../hooks/useAppStores';
import {useHostForm} from '../../../hooks/useHostForm';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {useIsOnline} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {HostField} from '../../session/HostField';
import {HostFieldError} from '../../session/HostFieldError';
import {OfflineBanner} from '../../session/OfflineBanner';
import {Button} from '../../ui/Button';
import {HostList} from './HostList';

const QUICK_PICK_OPTIONS = QUICK_PICKS.map(({host, name}) => ({
  host,
  label: name,
  glyph: host === ROUTER_HOST ? Router : Globe,
}));

/** The content of the sheet that picks a target and starts its session. */
export function HostSheet({onStarted}: {onStarted: () => void}): JSX.Element {
  const form = useHostForm(onStarted);
  const favorites = useFavorites();
  const isOnline = useIsOnline();
  const {widthClass} = useLayoutClass();
  const paddingBottom = useSafeAreaInsets().bottom + METRICS.pageMargin;
  return (
    <>
      <View style={styles.form}>
        <View style={styles.controls}>
          <HostField form={form} hasError={form.isInvalid} />
          <Button
            label="Start"
            glyph={widthClass === 'regular' ? Play : undefined}
            isGlyphFilled
            disabled={!isOnline}
            onPress={form.submitText}
            style={styles.startButton}
          />
        </View>
        <HostFieldError form={form} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.lists, {paddingBottom}]}>
        <OfflineBanner />
        <HostList
          title="Quick picks"
          options={QUICK_PICK_OPTIONS}
          onSelect={form.submitHost}
        />
        {favorites.length > 0 && (
          <HostList
            title="Favourites"
            options={favorites.map(favorite => ({...favorite, glyph: Star}))}
            onSelect={form.submitHost}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  form: {paddingHorizontal: METRICS.pageMargin, paddingBottom: METRICS.cardGap},
  controls: {flexDirection: 'row', gap: METRICS.cardGap},
  startButton: {paddingHorizontal: 16},
  lists: {gap: METRICS.cardGap, paddingHorizontal: METRICS.pageMargin},
});
