import { useState } from 'react';
import { radius, space } from '@/constants/theme';

// A page's content slides under its header's rounded edge.
const CLEARANCE = radius.bar + space.xl;

function createJumps() {
  const places = new Map();
  let scroller;
  let wanted;

  // The wanted place may not be rendered yet. Once it is, a frame lets it be laid out.
  function jumpIfThere() {
    const view = places.get(wanted);
    if (!view) return;
    wanted = null;
    const scroll = (x, y) => scroller?.scrollTo({ y: y - CLEARANCE });
    requestAnimationFrame(() => scroller && view.measureLayout(scroller.getInnerViewRef(), scroll));
  }

  return {
    attach(view) {
      scroller = view;
    },
    place: (name) => (view) => {
      places.set(name, view);
      jumpIfThere();
    },
    toTop: () => scroller?.scrollTo({ y: 0, animated: false }),
    to(name) {
      wanted = name;
      jumpIfThere();
    },
  };
}

/** Scrolls a page to its named places. Pass it to the page, and `ref={jumps.place(name)}` to each. */
export const useJumps = () => useState(createJumps)[0];
