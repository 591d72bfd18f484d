import {VirtualClock} from '../../../test/fakes/VirtualClock';
import {createAndroidServices} from './createAndroidServices';

it('throws when called, not when imported, without the Android modules', () => {
  expect(() => createAndroidServices(new VirtualClock())).toThrow(
    'must be registered; Platform.OS is ios',
  );
});
