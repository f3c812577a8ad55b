import { promisify } from 'node:util';
import { type Element, XMLSerializer } from '@xmldom/xmldom';
import xmlEncryption from 'xml-encryption';
import { elementsNamed } from './saml-metadata';

// Anyone can post a response, and verifying its signature takes time quadratic in its element count.
// A response with Entra ID's maximum of 150 groups has about 450 tags.
const MAX_TAG_COUNT = 1500;

export function checkTagCount(xml: string): void {
  const tagCount = xml.split('<').length - 1;
  if (tagCount > MAX_TAG_COUNT)
    throw new Error(`The SAML response has ${tagCount} XML tags, over the limit of ${MAX_TAG_COUNT}.`);
}

/** Anyone can encrypt to our public key, so in an unsigned response the plaintext is untrusted too. */
export async function checkEncryptedTagCount(response: Element, privateKey: string): Promise<void> {
  for (const assertion of elementsNamed(response, 'EncryptedAssertion')) {
    const encryptedXml = new XMLSerializer().serializeToString(assertion);
    checkTagCount(await promisify(xmlEncryption.decrypt)(encryptedXml, { key: privateKey }));
  }
}
