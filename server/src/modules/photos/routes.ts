import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { photoQuerySchema } from './schemas.js';
import { requireVisiblePhoto, storePhoto } from './service.js';
import { PHOTO_FIELD, receivePhoto, sendPhoto } from './transfer.js';

export const photoRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/photos',
      operationId: 'uploadPhoto',
      summary: 'Upload a photo to attach to a need, dispute or verification',
      access: 'signedIn',
      fileField: PHOTO_FIELD,
      response: z.object({ id: z.uuid() }),
      status: 201,
    },
    async (dependencies, { user, request, response }) =>
      storePhoto(dependencies, user.id, await receivePhoto(request, response)),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/photos/{id}',
      operationId: 'getPhoto',
      summary: 'Download a photo or its thumbnail',
      access: 'signedIn',
      params: idParamsSchema,
      query: photoQuerySchema,
      responseMediaType: 'image/jpeg',
    },
    async (dependencies, { user, params, query, response }) => {
      await requireVisiblePhoto(dependencies, user.id, params.id);
      response.set({ 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization' });
      sendPhoto(response, dependencies.config.uploadDirectory, params.id, query.size);
    },
  ),
];
