import { expect, test } from './support/fixtures';

test('acceptance 3: the Feed fills with Hot and Slow prompts, and a refresh adds more', async ({
  page,
  signIn,
}) => {
  await signIn({ topics: ['Sourdough', 'Cake decorating'] });
  await page.goto('/');

  await page.getByRole('tab', { name: 'Hot Takes' }).click();
  await expect(page.getByRole('article').first()).toContainText(/Hot Take.*(ago|Just now)/);
  await page.getByRole('tab', { name: 'Slow Burns' }).click();
  await expect(page.getByRole('article').first()).toContainText('Slow Burn');

  await page.getByRole('button', { name: 'Refresh prompts' }).click();
  await expect(page.getByText(/\d+ new prompts/)).toBeVisible();
});

test('a card on screen is logged, and saving it survives a reload', async ({ page, signIn }) => {
  await signIn();
  const impressionResponse = page.waitForResponse('**/activities');
  await page.goto('/');
  expect((await impressionResponse).status()).toBe(204);

  const card = page.getByRole('article').first();
  const question = await card.getByRole('heading').innerText();
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await card.getByRole('button', { name: 'Save for later' }).click();
  await saveResponse;
  await page.goto('/saved');

  await expect(page.getByRole('heading', { name: question })).toBeVisible();
});

test('Undo brings a dismissed card back', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  const firstCard = page.getByRole('article').first();
  const question = await firstCard.getByRole('heading').innerText();
  await firstCard.getByRole('button', { name: 'Dismiss' }).click();
  const card = page.getByRole('article', { name: question });
  await expect(card).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(card).toBeInViewport();
  await expect(card.locator('..')).toHaveCSS('opacity', '1');
});
