import {useCallback, useState} from 'react';
import {useIsVisible} from '../../../hooks/useVisibleStore';

interface OpenRow {
  openId: string | null;
  openRow: (itemId: string) => void;
  /** Does nothing when another row has opened in the meantime. */
  closeRow: (itemId: string) => void;
  closeAnyRow: () => void;
}

/** The one swiped row of a list. It closes when the screen is hidden. */
export function useOpenRow(): OpenRow {
  const [openId, setOpenId] = useState<string | null>(null);
  if (!useIsVisible() && openId !== null) {
    setOpenId(null);
  }
  return {
    openId,
    openRow: setOpenId,
    closeRow: useCallback(
      itemId => setOpenId(id => (id === itemId ? null : id)),
      [],
    ),
    closeAnyRow: useCallback(() => setOpenId(null), []),
  };
}
