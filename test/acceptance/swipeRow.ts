import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

/** Flings the row of a session or a favorite to the left. */
export async function swipeRow(itemId) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${itemId}`), [
      {translationX: 0},
      {translationX: -100, velocityX: -1000},
    ]),
  );
}
