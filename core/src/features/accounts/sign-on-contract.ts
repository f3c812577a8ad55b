import * as z from 'zod/mini';
import { endpoint } from '../../api/endpoint';
import { document, nothing, text } from '../../api/schemas';
import { randomToken } from './sign-in-contract';

const field = z.optional(text(8000));

export const answerOidc = endpoint({
  method: 'GET',
  path: '/auth/oidc/callback',
  summary: "Takes an OpenID provider's answer, and sends the browser to the return link",
  access: 'public',
  input: z.object({
    state: randomToken,
    code: field,
    iss: field,
    error: z.optional(text(100)),
    error_subcode: field,
    error_description: field,
  }),
  output: document,
  produces: 'text/plain',
});

export const answerSaml = endpoint({
  method: 'POST',
  path: '/auth/saml/callback',
  summary: "Takes a SAML provider's answer, and sends the browser to the return link",
  access: 'public',
  input: z.object({ RelayState: randomToken, SAMLResponse: text(100_000) }),
  output: document,
  produces: 'text/plain',
});

export const getSamlMetadata = endpoint({
  method: 'GET',
  path: '/auth/saml/metadata',
  summary: 'Our SAML metadata. Its address is also our entity id',
  access: 'public',
  input: nothing,
  output: document,
  produces: 'application/samlmetadata+xml',
});
