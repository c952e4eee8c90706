import * as screens from './innerScreens';

export const innerScreen = (name) => Reflect.get(screens, name);

/** A phone has every screen in its one bundle, so there is nothing to fetch. */
export function fetchInnerScreens() {}
