import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import Trash from 'lucide-react-native/icons/trash-2';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {DetailActions} from '../components/detail/DetailActions';
import {DetailBody} from '../components/detail/DetailBody';
import {DetailHeader} from '../components/detail/DetailHeader';
import {Button} from '../components/ui/Button';
import {EmptyState} from '../components/ui/EmptyState';
import {Screen} from '../components/ui/Screen';
import {ScrollPage} from '../components/ui/ScrollPage';
import {useSessionRecord} from '../hooks/useSessionRecord';
import type {StackParams} from '../navigation/routes';

type Props = NativeStackScreenProps<StackParams, 'SessionDetail'>;

function SessionDetail({route, navigation}: Props): JSX.Element {
  const {session, content, retry} = useSessionRecord(route.params.sessionId);
  const goBack = () => navigation.goBack();
  return (
    <View testID="session-detail" style={styles.fill}>
      <Screen header={<DetailHeader session={session} onBack={goBack} />}>
        {session ? (
          <DetailBody session={session} content={content} retry={retry} />
        ) : (
          <ScrollPage>
            <EmptyState
              glyph={Trash}
              title="This session is gone"
              message="It was deleted, or removed to stay within your history limit.">
              <Button
                label="Back to History"
                variant="secondary"
                onPress={goBack}
              />
            </EmptyState>
          </ScrollPage>
        )}
      </Screen>
      {session && (
        <DetailActions
          session={session}
          onShowPing={() => navigation.popTo('Tabs', {screen: 'Ping'})}
          onDeleted={goBack}
        />
      )}
    </View>
  );
}

export function SessionDetailScreen(props: Props): JSX.Element {
  // Quick taps on two History rows change the parameters of the open screen.
  return <SessionDetail key={props.route.params.sessionId} {...props} />;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
