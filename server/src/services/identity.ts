/** The university's single sign-on. */
export interface IdentityProvider {
  protocol: 'oidc' | 'saml';
}
