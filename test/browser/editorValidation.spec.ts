import { expect, test } from './support/fixtures';

test('the empty-entry message clears once the user types', async ({ app }) => {
  await app.tap('New');
  await app.tap('Save');
  await expect(app.getText('Write something first.')).toBeVisible();
  await app.getByRole('textbox', 'Your entry').fill('I was unkind');
  await expect(app.getText('Write something first.')).toBeHidden();
});
