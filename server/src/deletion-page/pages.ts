import { html, raw } from 'hono/html';
import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MINUTES,
  MAX_ATTEMPTS_PER_CODE,
  MAX_CODES_PER_DAY,
} from '../accounts/deletion-codes.ts';
import { STYLESHEET } from './stylesheet.ts';

type Html = ReturnType<typeof html>;

function renderLayout(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Well Water Diagnostics</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <header>
          <svg width="24" height="24" viewBox="0 0 24 24" aria-hidden="true">
            <path fill="currentColor" d="M12 2C9 6 5 10.5 5 15a7 7 0 0 0 14 0c0-4.5-4-9-7-13Z" />
          </svg>
          Well Water Diagnostics
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

function renderFieldError(message: string): Html {
  return html`<p id="error" class="error" role="alert">${message}</p>`;
}

export function renderEmailPage(pagePath: string, { email = '', hasError = false } = {}): Html {
  return renderLayout(
    'Delete your account',
    html`<p>
        This deletes your account with all its wells, measurements and photos. We first email you a
        code to check that it is you.
      </p>
      <form method="post" action="${pagePath}">
        <label for="email">Email address of your Google account</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          required
          value="${email}"
          aria-invalid="${String(hasError)}"
          aria-describedby="error"
        />
        ${hasError && renderFieldError('Enter an address such as name@example.com.')}
        <button>Email me a code</button>
      </form>
      <p class="note">
        To keep a copy of your log, export it in the app first. You can also delete your account
        there, in Settings.
      </p>`,
  );
}

export function renderCodePage(pagePath: string, email: string, { hasError = false } = {}): Html {
  const errorMessage = `That code is wrong or has expired. After ${MAX_ATTEMPTS_PER_CODE} tries you need a new one.`;
  return renderLayout(
    'Check your email',
    html`<p>
        If <strong>${email}</strong> has an account, a code is on its way. It works for
        ${CODE_LIFETIME_MINUTES} minutes.
      </p>
      <form method="post" action="${pagePath}/confirm">
        <input type="hidden" name="email" value="${email}" />
        <label for="code">${CODE_DIGIT_COUNT}-digit code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          aria-invalid="${String(hasError)}"
          aria-describedby="error"
        />
        ${hasError && renderFieldError(errorMessage)}
        <p>Your wells, measurements and photos will be deleted. This cannot be undone.</p>
        <button class="destructive">Delete my account</button>
      </form>
      <p class="note">
        No email? Look in your spam folder. We send up to ${MAX_CODES_PER_DAY} codes a day.
      </p>
      <a href="${pagePath}">Ask for a new code</a>`,
  );
}

export function renderDeletedPage(): Html {
  return renderLayout(
    'Your account is deleted',
    html`<p>
        Your wells, measurements and photos are gone from our server. We will confirm this by email.
      </p>
      <p class="note">
        Copies in our backups are erased within 30 days. A phone that is still signed in erases its
        copy the next time the app connects.
      </p>`,
  );
}

export function renderRetryPage(pagePath: string, title: string): Html {
  return renderLayout(
    title,
    html`<p>Wait a minute, then try again.</p>
      <a href="${pagePath}">Back to the start</a>`,
  );
}
