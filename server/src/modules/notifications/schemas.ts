import { z } from 'zod';
import { notifications } from '../../db/schema/notifications.js';
import { idSchema } from '../../schemas/fields.js';
import { createPageSchema } from '../../schemas/pagination.js';
import { storedIdSchema, storedInstantSchema } from '../../schemas/responseFields.js';

export const notificationParamsSchema = z.object({ notificationId: idSchema });

const notificationSchema = z
  .object({
    id: storedIdSchema,
    userId: storedIdSchema,
    tripId: storedIdSchema.nullable(),
    tripTitle: z.string().nullable(),
    actorId: storedIdSchema.nullable(),
    actorName: z.string().nullable(),
    type: z.enum(notifications.type.enumValues),
    targetType: z.enum(notifications.targetType.enumValues),
    targetId: storedIdSchema,
    text: z.string(),
    read: z.boolean(),
    createdAt: storedInstantSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.number() })
  .meta({ id: 'NotificationPage' });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
