import { useState } from 'react';
import { radius, space } from '@/constants/theme';

// A page's content slides under its header's rounded edge.
const CLEARANCE = radius.bar + space.md;

function createJumps() {
  const places = new Map();
  let scroller;
  return {
    attach(view) {
      scroller = view;
    },
    place: (name) => (view) => void places.set(name, view),
    toTop: () => scroller?.scrollTo({ y: 0, animated: false }),
    to(name) {
      // A frame later, so a place that has only just been shown is laid out.
      requestAnimationFrame(() =>
        places
          .get(name)
          ?.measureLayout(scroller.getInnerViewRef(), (x, y) =>
            scroller?.scrollTo({ y: y - CLEARANCE }),
          ),
      );
    },
  };
}

/** Scrolls a page to its named places. Pass it to the page, and `ref={jumps.place(name)}` to each. */
export const useJumps = () => useState(createJumps)[0];
