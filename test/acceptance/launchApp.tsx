import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createAppStores} from '../../src/stores/appStores';
import {createFakeServices} from '../fakes/fakeServices';

// JavaScript timers never fire, as on a locked Android phone. Only `Clock` moves.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

/** Renders the whole app on fake services, and returns them with user actions. */
export async function launchApp(services = createFakeServices()) {
  const stores = createAppStores(services);
  const {unmount} = render(<App stores={stores} />);

  const advanceTime = durationMs =>
    act(() => services.clock.advanceBy(durationMs));

  async function pressElement(element) {
    fireEvent.press(element);
    await advanceTime(0);
  }

  await advanceTime(0);
  return {
    ...services,
    stores,
    advanceTime,
    pressElement,
    pressById: testId => pressElement(screen.getByTestId(testId)),
    pressByLabel: label => pressElement(screen.getByLabelText(label)),
    async startPing(text) {
      fireEvent.changeText(screen.getByTestId('host-input'), text);
      await pressElement(screen.getByTestId('start-stop-button'));
    },
    /** A new app instance on the same stored data. */
    restart() {
      unmount();
      return launchApp(createFakeServices(services.keyValueStore));
    },
  };
}

export function getText(testId) {
  return [screen.getByTestId(testId).props.children].flat().join('');
}

/** The `seq` of each rendered reply row, highest first. */
export function getRowSeqs() {
  return screen
    .queryAllByTestId(/^reply-row-/)
    .map(row => Number(row.props.testID.replace('reply-row-', '')))
    .sort((first, second) => second - first);
}
