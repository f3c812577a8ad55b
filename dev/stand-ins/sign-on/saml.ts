import { inflateRawSync } from 'node:zlib';
import { answerSaml } from '@campus/core/features/accounts/sign-on-contract';
import { claimSettings } from '@campus/server/services/sign-on/claims';
import { samlProvider } from '@campus/server/services/sign-on/saml';
import { parseXml } from '@campus/server/services/sign-on/saml-metadata';
import escapeHtml from 'escape-html';
import type { SampleSignOn } from '../sign-on';
import { SAMPLE_DOMAIN, SIGN_ON_PATH } from './claims';
import { pickedPerson, type PickerForm, sendAccountPicker, sendPage } from './page';
import { createSamlProvider, makeKeyPair, shibbolethAttributes } from './saml-provider';

/** samlify can't write a response that has no assertion. */
function refusalOf(samlRequest: string, reason: string): string {
  const request = parseXml(inflateRawSync(Buffer.from(samlRequest, 'base64')).toString()).documentElement;
  return Buffer.from(
    `<Response xmlns="urn:oasis:names:tc:SAML:2.0:protocol" InResponseTo="${request?.getAttribute('ID')}">
      <Status>
        <StatusCode Value="urn:oasis:names:tc:SAML:2.0:status:Responder"/>
        <StatusMessage>${escapeHtml(reason)}</StatusMessage>
      </Status>
    </Response>`,
  ).toString('base64');
}

const postingForm = (fields: Record<string, string>): string => `
  <form method="post" action="${answerSaml.path}">
    ${Object.entries(fields)
      .map(([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`)
      .join('')}
  </form>
  <script>document.forms[0].submit()</script>`;

export async function sampleSaml(publicUrl: string): Promise<SampleSignOn> {
  const url = publicUrl + SIGN_ON_PATH;
  const [providerKeys, keys] = await Promise.all([makeKeyPair(), makeKeyPair()]);
  const provider = createSamlProvider(url, providerKeys);
  const settings = claimSettings.parse({ SIGN_ON_DOMAINS: SAMPLE_DOMAIN });
  const identity = samlProvider(settings, { metadata: `${url}/metadata`, keys }, publicUrl);

  return {
    identity,
    mount(http) {
      http.get(`${SIGN_ON_PATH}/metadata`, () => provider.metadata);
      http.get(`${SIGN_ON_PATH}/accounts`, (_request, reply) => sendAccountPicker(reply));
      http.post<{ Body: PickerForm; Querystring: Record<'SAMLRequest' | 'RelayState', string> }>(
        `${SIGN_ON_PATH}/accounts`,
        async ({ body, query }, reply) => {
          const SAMLResponse = body.refusal
            ? refusalOf(query.SAMLRequest, body.refusal)
            : await provider.answer({
                request: query,
                serviceMetadata: identity.metadata?.() ?? '',
                attributes: shibbolethAttributes(pickedPerson(body)),
              });
          return sendPage(
            reply,
            'Returning to the app…',
            postingForm({ SAMLResponse, RelayState: query.RelayState }),
          );
        },
      );
      return Promise.resolve();
    },
  };
}
