import sharp from 'sharp';

const [WIDTH, HEIGHT] = [1200, 900];

/** A rounded box as raw pixels. SVG won't do: the server switches sharp's SVG reader off. */
function layerOf({ left, top, width, height, radius, color }) {
  const input = Buffer.alloc(width * height * 4, `${color.slice(1)}ff`, 'hex');
  const pastStraight = (position, length) =>
    Math.max(0, Math.abs(position + 0.5 - length / 2) - (length / 2 - radius));
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const inside = radius - Math.hypot(pastStraight(x, width), pastStraight(y, height));
      input[(y * width + x) * 4 + 3] = 255 * Math.min(1, Math.max(0, inside + 0.5));
    }
  }
  return { input, raw: { width, height, channels: 4 }, left, top };
}

export const paint = ({ background, boxes }) =>
  sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background } })
    .composite(boxes.map(layerOf))
    .png()
    .toBuffer();
