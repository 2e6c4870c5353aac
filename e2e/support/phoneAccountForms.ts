import type { Page } from '@playwright/test';

/** Uses the phone's account forms. Screens lower in the stack stay in the page, so only visible fields count. */
export function createAccountForms(page: Page) {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  const fillField = (label: string, text: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

  return {
    pressButton,
    fillField,
    async submitCredentials(email: string, password: string, buttonName: string) {
      await fillField('E-mail', email);
      await fillField('Password', password);
      await pressButton(buttonName);
    },
  };
}
