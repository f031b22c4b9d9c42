import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * CardList's row container. A layout event can arrive after its row is gone, and
 * FlashList throws on that row's index, so events reach only the current handler.
 */
export default function CardCell({ onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View onLayout={event => onLayoutRef.current?.(event)} {...viewProps} />
  );
}
