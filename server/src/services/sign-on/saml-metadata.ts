import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DOMParser, type Document, type Element, onErrorStopParsing } from '@xmldom/xmldom';
import { secureUrl, SetupError } from '../../settings';
import { reasonOf, SIGN_ON_TIMEOUT_MS } from './provider-details';

export interface SamlMetadata {
  entityId: string;
  signInUrl: string;
  /** A provider lists several while it changes keys. */
  certificates: X509Certificate[];
}

export const parseXml = (xml: string): Document =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml.trim(), 'text/xml');

export const elementsNamed = (parent: Document | Element, name: string): Element[] => [
  ...parent.getElementsByTagNameNS('*', name),
];

export function parseSamlMetadata(xml: string): SamlMetadata {
  const [provider, ...others] = elementsNamed(parseXml(xml), 'IDPSSODescriptor');
  if (!provider) throw new Error('it describes no identity provider');
  if (others.length > 0)
    throw new Error("it describes a whole federation, and only the university's own entry is wanted");

  const entityId = (provider.parentNode as Element).getAttribute('entityID');
  const signInUrl = elementsNamed(provider, 'SingleSignOnService')
    .find((service) => service.getAttribute('Binding')?.endsWith(':HTTP-Redirect'))
    ?.getAttribute('Location');
  const certificates = elementsNamed(provider, 'KeyDescriptor')
    .filter((key) => key.getAttribute('use') !== 'encryption')
    .flatMap((key) => elementsNamed(key, 'X509Certificate'))
    .map(({ textContent }) => new X509Certificate(Buffer.from(textContent ?? '', 'base64')));

  if (!entityId) throw new Error('it has no entityID');
  if (!signInUrl || !secureUrl.safeParse(signInUrl).success)
    throw new Error('it has no https sign-on address with the HTTP-Redirect binding');
  if (certificates.length === 0) throw new Error('it has no signing certificate');
  return { entityId, signInUrl, certificates };
}

export const isAddress = (source: string): boolean => /^https?:/i.test(source);

async function textAt(source: string): Promise<string> {
  if (!isAddress(source)) return readFile(source, 'utf8');
  const response = await fetch(source, { signal: AbortSignal.timeout(SIGN_ON_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  if (!secureUrl.safeParse(response.url).success) throw new Error('it redirects to plain http');
  return response.text();
}

/** Reads a provider's metadata from an address or a file. */
export function readSamlMetadata(source: string): Promise<SamlMetadata> {
  return textAt(source)
    .then(parseSamlMetadata)
    .catch((error: Error) => {
      throw new SetupError(`Can't use ${source}, which SAML_METADATA names: ${reasonOf(error)}.`);
    });
}
