import { randomUUID } from 'node:crypto';
import { controlApi, createUserApi, publicApi } from './api';

async function readSignInCode(email) {
  const mails = await controlApi.get('/mails');
  return mails.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0];
}

/** A user, with an `api` client that sends their token. */
export async function createViewer(displayName = 'Mio') {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await publicApi.post('/auth/code', { email });
  const { token } = await publicApi.post('/auth/verify', {
    email,
    code: await readSignInCode(email),
  });
  const api = createUserApi(token);
  const { id } = await api.put('/me', { displayName });
  return { id, email, token, api };
}

export async function createCreator(name = 'Aoi Minase') {
  const account = await createViewer(name);
  await account.api.post('/creators', { name, bio: '', acceptsTerms: true });
  return { ...account, name };
}

/** Launches the app at `path` on a device where `account` is signed in. */
export async function launchAs(page, account, path = '/') {
  const state = { token: account.token, user: await account.api.get('/me') };
  // Any file of the preview's origin gives access to its storage, without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (value) => {
      localStorage.clear();
      localStorage.setItem('hitokoma.session', value);
    },
    JSON.stringify({ state, version: 1 }),
  );
  await page.goto(path);
}

/** Fills in the open sign-in screen. */
export async function submitSignIn(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}
