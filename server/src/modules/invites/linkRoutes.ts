import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { APPLICATION_ID } from '../../appIdentity.js';
import type { Config } from '../../config.js';
import { isInviteCode } from './codes.js';
import { renderBrokenLinkPage, renderInvitePage } from './landingPage.js';
import { inviteParamsSchema } from './schemas.js';

const publicRouteOptions = { config: { isPublic: true }, schema: { hide: true } };

/** What a browser or an operating system requests for an invite link. None of it is part of the API. */
export const inviteLinkRoutes: FastifyPluginAsyncZod<{ config: Pick<Config, 'appLinks'> }> = async (
  app,
  { config },
) => {
  const { appleTeamId, androidCertificateFingerprints } = config.appLinks;

  // The code is not looked up, so the page neither uses it nor reveals whether it exists.
  app.get(
    '/join/:code',
    { ...publicRouteOptions, schema: { hide: true, params: inviteParamsSchema } },
    (request, reply) => {
      const { code } = request.params;
      reply.type('text/html; charset=utf-8');
      return isInviteCode(code)
        ? reply.send(renderInvitePage(code))
        : reply.status(404).send(renderBrokenLinkPage());
    },
  );

  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', publicRouteOptions, () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components: [{ '/': '/join/*' }] }],
      },
    }));
  }

  if (androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', publicRouteOptions, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
};
