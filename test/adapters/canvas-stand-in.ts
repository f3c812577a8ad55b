import { serveOnLoopback } from '../support/loopback-server';

const PAGE_CAP = 2;

/** Behaves as Canvas's documentation says. `users` gives each person's lists by path; `intercept` may answer first. */
export async function startCanvas(users, intercept = () => false) {
  const requests: URL[] = [];
  const origin = await serveOnLoopback(async (request, response) => {
    const url = new URL(request.url, origin);
    const query = url.searchParams;
    const refuse = (status, errors) => response.writeHead(status).end(JSON.stringify({ errors }));
    requests.push(url);
    if (await intercept(response, url)) return;
    if (request.headers.authorization !== 'Bearer secret')
      return refuse(401, [{ message: 'Invalid access token.' }]);
    if (!request.headers['user-agent']?.startsWith('UniversityCampus')) return refuse(403, 'No user agent');
    if (request.headers.accept !== 'application/json+canvas-string-ids')
      return refuse(406, 'Ids would lose digits');
    const user = users[query.get('as_user_id')];
    if (!user) return refuse(401, 'Invalid as_user_id');

    const path = url.pathname.replace('/api/v1/', '');
    if (path === 'announcements' && !query.has('context_codes[]'))
      return refuse(400, 'Missing context_codes');
    const items = user[path] ?? [];
    const page = Number(query.get('page') ?? 1);
    if (page * PAGE_CAP < items.length) {
      const next = new URL(url);
      next.searchParams.set('page', String(page + 1));
      response.setHeader('link', `<${url}>; rel="current",<${next}>; rel="next"`);
    }
    response.end(JSON.stringify(items.slice((page - 1) * PAGE_CAP, page * PAGE_CAP)));
  });
  return { origin, requests };
}
