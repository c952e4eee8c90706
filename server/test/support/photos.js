import sharp from 'sharp';

export const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A form that calls `file` a JPEG, whatever it holds. */
export function photoForm({ file, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (file) form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
