import { sanitizeCrashEvent } from './sanitizeCrashEvent';

it('keeps the error class and stack, and drops every field that can hold personal data', () => {
  const stacktrace = { frames: [{ function: 'TripCard', lineno: 12 }] };

  const event = sanitizeCrashEvent({
    type: undefined,
    release: 'branchline@1.0.0',
    user: { email: 'mia@example.com' },
    tags: { os: 'ios 19.0', trip: 'Kyoto' },
    contexts: { device: { name: 'Mia’s iPhone' } },
    breadcrumbs: [{ message: 'GET /places?query=Kyoto' }],
    extra: { title: 'Kyoto' },
    exception: { values: [{ type: 'TypeError', value: 'Invalid title: Kyoto', stacktrace }] },
  });

  expect(event).toEqual({
    release: 'branchline@1.0.0',
    tags: { os: 'ios 19.0' },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});
