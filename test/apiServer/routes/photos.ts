import { defineRoute } from '../defineRoute';
import { HttpError } from '../HttpError';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

export const photoRoutes = [
  defineRoute('post', '/trips/{tripId}/photos', ({ database, user, params, body, setStatus }) => {
    // React Native's FormData has getAll but no get.
    const form = body as unknown as FormData;
    const [file] = form.getAll('file') as Blob[];
    if (file && file.size > MAX_PHOTO_BYTES) throw new HttpError(413, 'photo_too_large');

    const photo = { id: String(form.getAll('id')[0]), tripId: params.tripId, authorId: user.id };
    if (!database.photos.some(({ id }) => id === photo.id)) database.photos.push(photo);
    setStatus(201);
    return { ...photo, width: 2048, height: 1536 };
  }),
];
