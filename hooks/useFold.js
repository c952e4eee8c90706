import { useState } from 'react';
import { Animated } from 'react-native';

const FOLDED_AFTER = 40;

function createFold() {
  const offset = new Animated.Value(0);
  return {
    onScroll: ({ nativeEvent }) => offset.setValue(nativeEvent.contentOffset.y),
    between: (open, folded) =>
      offset.interpolate({
        inputRange: [0, FOLDED_AFTER],
        outputRange: [open, folded],
        extrapolate: 'clamp',
      }),
  };
}

/** Folds a header as its page scrolls. `between` gives a style value that follows the fold. */
export const useFold = () => useState(createFold)[0];
