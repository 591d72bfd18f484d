import {useAppStores} from '../../../hooks/useAppStores';
import {useVisibleStore} from '../../../hooks/useVisibleStore';
import type {HistoryState} from '../../../stores/historyStore';

/** Selects from the saved sessions, without rendering while hidden. */
export function useHistory<Value>(
  selector: (state: HistoryState) => Value,
): Value {
  return useVisibleStore(useAppStores().historyStore, selector);
}
