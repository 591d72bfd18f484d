import {VirtualClock} from '../../../test/fakes/VirtualClock';
import {Emitter} from '../../utils/Emitter';
import {createIosServices} from './createIosServices';

it('loads without the native module and names it when called', () => {
  expect(() => createIosServices(new VirtualClock(), new Emitter())).toThrow(
    'AudioSessionIOS',
  );
});
