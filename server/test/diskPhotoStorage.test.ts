import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { createDiskPhotoStorage } from '../src/adapters/diskPhotoStorage.js';
import { describePhotoStorageContract } from './support/photoStorageContract.js';

const directory = await mkdtemp(path.join(tmpdir(), 'branchline-photos-'));
afterAll(() => rm(directory, { recursive: true }));

describePhotoStorageContract(createDiskPhotoStorage(path.join(directory, 'photos')));
