import type { Notification } from './schemas.js';

interface NotificationRow extends Omit<Notification, 'text'> {
  summary: string;
  eventCount: number;
}

const formatBurstByType: Partial<Record<Notification['type'], (eventCount: number) => string>> = {
  plan_changed: (eventCount) => `made ${eventCount} changes to the plan`,
  option_chosen: (eventCount) => `made ${eventCount} choices`,
  vote_cast: (eventCount) => `cast ${eventCount} votes`,
  photo_added: (eventCount) => `added ${eventCount} photos`,
  comment_added: (eventCount) => `wrote ${eventCount} comments`,
};

function formatNotificationText({ type, actorName, summary, eventCount }: NotificationRow): string {
  if (actorName === null) return summary;

  const formatBurst = formatBurstByType[type];
  return `${actorName || 'Someone'} ${formatBurst && eventCount > 1 ? formatBurst(eventCount) : summary}`;
}

/** Text is composed on reading, so that merging an event only increments `eventCount`. */
export function addNotificationText(row: NotificationRow): Notification {
  return Object.assign(row, { text: formatNotificationText(row) });
}
