// What release 1.0.0 left on a made-up principal's phone, and the database that it talked to.
// Never edit the file to suit a later release: make that release read it.
import { File, Paths } from 'expo-file-system';
import saved from '../saved/1.0.0.json';
import { PICTURE } from './camera';

export const SAVED_DATABASE = {
  file: require.resolve('@/server/test/saved/1.0.0.sql'),
  migrations: 6,
};

export async function restore(phone, server) {
  // Otherwise the saved session would have run out by now.
  await server.query('UPDATE sessions SET last_used_at = now()');
  for (const [key, row] of Object.entries(saved.rows)) phone.rows.set(key, JSON.stringify(row));
  for (const path of saved.documents) {
    const photo = new File(Paths.document, path);
    photo.create({ intermediates: true, overwrite: true });
    photo.write(PICTURE);
  }
}
