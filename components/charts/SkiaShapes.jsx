export { default as SkiaShapes } from './SkiaCanvas';

/** A phone has Skia built in, so there is nothing to fetch. */
export function warmCharts() {}
