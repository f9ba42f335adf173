import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Photo } from '../../src/modules/photos/schemas.js';
import type { TestClient } from './testClient.js';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Returns a small JPEG whose frame header declares `width` × `height` pixels. */
export async function createJpegWithDeclaredSize(width: number, height: number) {
  const file = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(height, frameHeaderOffset + 5);
  file.writeUInt16BE(width, frameHeaderOffset + 7);
  return file;
}

export async function uploadPhoto(
  user: TestClient,
  tripId: string,
  { id = randomUUID(), file }: { id?: string; file?: Buffer } = {},
) {
  const form = new FormData();
  form.append('id', id);
  form.append(
    'file',
    new Blob([new Uint8Array(file ?? (await createImage().jpeg().toBuffer()))]),
    'photo.jpg',
  );
  return user.post(`/trips/${tripId}/photos`, form);
}

export async function createPhoto(user: TestClient, tripId: string): Promise<Photo> {
  const response = await uploadPhoto(user, tripId);
  expect(response.status, JSON.stringify(response.body)).toBe(201);
  return response.body;
}
