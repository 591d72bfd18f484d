import {useEffect, useState, type JSX} from 'react';
import {EmptyState} from './EmptyState';
import {PlaceholderPage} from './PlaceholderPage';

/** Most reads finish sooner, and a spinner would only flash and delay them. */
const SPINNER_DELAY_MS = 200;

export function LoadingPage({title}: {title: string}): JSX.Element | null {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? (
    <PlaceholderPage>
      <EmptyState title={title} />
    </PlaceholderPage>
  ) : null;
}
