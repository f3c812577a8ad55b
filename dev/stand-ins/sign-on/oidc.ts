import { answerOidc } from '@campus/core/features/accounts/sign-on-contract';
import { oidcProvider, oidcSettings } from '@campus/server/services/sign-on/oidc';
import type { FastifyInstance } from 'fastify';
import type Provider from 'oidc-provider';
import type { SampleSignOn } from '../sign-on';
import { type Person, SAMPLE_DOMAIN, SIGN_ON_PATH } from './claims';
import { pickedPerson, type PickerForm, sendAccountPicker, sendPage } from './page';

const client = { client_id: 'campus-app', client_secret: 'known to the sample sign-on alone' };

export function sampleOidc(publicUrl: string): SampleSignOn {
  const issuer = publicUrl + SIGN_ON_PATH;
  const people = new Map<string, Person>();
  let built: Promise<Provider> | undefined;
  // Most tests start a campus and never open these pages.
  const provider = (): Promise<Provider> =>
    (built ??= import('./oidc-provider').then(({ createOidcProvider }) =>
      createOidcProvider(issuer, { ...client, redirect_uris: [publicUrl + answerOidc.path] }, people),
    ));

  function pickerPages(pages: FastifyInstance, _options: object, done: () => void): void {
    pages.setErrorHandler((_error, _request, reply) =>
      sendPage(reply.code(400), 'This sign-in is over. Go back to the app and start again.'),
    );
    pages.get('/accounts/:uid', (_request, reply) => sendAccountPicker(reply));
    pages.post<{ Body: PickerForm }>('/accounts/:uid', async ({ body, raw }, reply) => {
      const person = pickedPerson(body);
      people.set(person.subject, person);
      const result = body.refusal
        ? { error: 'access_denied', error_description: body.refusal }
        : { login: { accountId: person.subject } };
      return reply.redirect(await (await provider()).interactionResult(raw, reply.raw, result), 303);
    });
    done();
  }

  function protocolPages(pages: FastifyInstance, _options: object, done: () => void): void {
    pages.removeAllContentTypeParsers();
    pages.addContentTypeParser('*', (_request, _payload, leaveUnread) => leaveUnread(null));
    pages.all('/*', async ({ raw, url }, reply) => {
      const mounted = Object.assign(raw, { originalUrl: url, url: url.slice(SIGN_ON_PATH.length) });
      await (await provider()).callback()(mounted, reply.hijack().raw);
    });
    done();
  }

  const settings = oidcSettings.parse({
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: client.client_id,
    OIDC_CLIENT_SECRET: client.client_secret,
    SIGN_ON_DOMAINS: SAMPLE_DOMAIN,
  });
  return {
    identity: oidcProvider(settings, publicUrl),
    async mount(http) {
      for (const pages of [pickerPages, protocolPages]) await http.register(pages, { prefix: SIGN_ON_PATH });
    },
  };
}
