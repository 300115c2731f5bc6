import { hash } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { string } from 'yup';
import { deleteAccount } from '../accounts/delete-account.ts';
import { issueDeletionCodes, verifyDeletionCode } from '../accounts/deletion-codes.ts';
import { limitRate } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import { renderCodePage, renderDeletedPage, renderEmailPage, renderRetryPage } from './pages.ts';
import { STYLESHEET } from './stylesheet.ts';

export const DELETION_PAGE_PATH = '/account/delete';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: [`'sha256-${hash('sha256', STYLESHEET, 'base64')}'`],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const emailSchema = string().required().max(254).email();

async function readForm(context: Context): Promise<{ email: string; code: string }> {
  const fields = new URLSearchParams(await context.req.text());
  return {
    email: fields.get('email')?.trim() ?? '',
    code: fields.get('code')?.replaceAll(/\s/g, '') ?? '',
  };
}

/** Returns the path as a browser sees it: a reverse proxy removes the path prefix of publicUrl. */
function getPagePath(publicUrl: string | undefined): string {
  const prefix = publicUrl === undefined ? '' : new URL(publicUrl).pathname.replace(/\/$/, '');
  return prefix + DELETION_PAGE_PATH;
}

/** No response reveals whether an address has an account, unless the code is correct. */
export function createDeletionPageRoutes(
  services: Services,
  requestsPerMinute: number,
  trustedProxyCount: number,
  publicUrl: string | undefined,
): Hono {
  const pagePath = getPagePath(publicUrl);
  const routes = new Hono();
  routes.use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  routes.post(
    '*',
    limitRate(requestsPerMinute, trustedProxyCount, (context) =>
      context.html(renderRetryPage(pagePath, 'Too many tries'), 429),
    ),
  );

  routes.get('/', (context) => context.html(renderEmailPage(pagePath)));

  routes.post('/', async (context) => {
    const { email } = await readForm(context);
    if (!(await emailSchema.isValid(email))) {
      return context.html(renderEmailPage(pagePath, { email, hasError: true }), 400);
    }
    await issueDeletionCodes(services, email);
    return context.html(renderCodePage(pagePath, email));
  });

  routes.post('/confirm', async (context) => {
    const { email, code } = await readForm(context);
    const userId = await verifyDeletionCode(services, email, code);
    if (userId === undefined) {
      return context.html(renderCodePage(pagePath, email, { hasError: true }), 400);
    }
    await deleteAccount(services, userId);
    return context.html(renderDeletedPage());
  });

  routes.onError((_error, context) =>
    context.html(renderRetryPage(pagePath, 'Something went wrong'), 503),
  );
  return routes;
}
