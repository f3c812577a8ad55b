import type { TestCampus } from './campus';

/** The HTTP status of `GET /me` with exactly this access token. */
export async function getTokenStatus(campus: TestCampus, accessToken: string) {
  const response = await campus.http.inject({
    url: '/me',
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.statusCode;
}
