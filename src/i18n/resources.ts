import ai from './locales/en/ai.json';
import album from './locales/en/album.json';
import auth from './locales/en/auth.json';
import branches from './locales/en/branches.json';
import budget from './locales/en/budget.json';
import collection from './locales/en/collection.json';
import common from './locales/en/common.json';
import errors from './locales/en/errors.json';
import pdfExport from './locales/en/export.json';
import fields from './locales/en/fields.json';
import items from './locales/en/items.json';
import map from './locales/en/map.json';
import members from './locales/en/members.json';
import navigation from './locales/en/navigation.json';
import notifications from './locales/en/notifications.json';
import photos from './locales/en/photos.json';
import phrases from './locales/en/phrases.json';
import settings from './locales/en/settings.json';
import sync from './locales/en/sync.json';
import timeline from './locales/en/timeline.json';
import trips from './locales/en/trips.json';

export const englishResources = {
  ai,
  album,
  auth,
  branches,
  budget,
  collection,
  common,
  errors,
  export: pdfExport,
  fields,
  items,
  map,
  members,
  navigation,
  notifications,
  photos,
  phrases,
  settings,
  sync,
  timeline,
  trips,
};
