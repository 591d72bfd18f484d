import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {PlotSize} from './plotGeometry';

/** The size of the view that gets the `onLayout` handler; null until known. */
export function usePlotSize(): [
  PlotSize | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<PlotSize | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    setSize(width > 0 ? {width, height} : null);
  }, []);
  return [size, handleLayout];
}
