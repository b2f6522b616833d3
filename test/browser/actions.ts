import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens behind the current one stay in the DOM, so text is matched only where it shows. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
}

/** The large score on Result. */
export function getScore(page: Page) {
  return page.getByTestId('score').filter({ visible: true });
}

export async function calculateComfort(page: Page, textByLabel: Record<string, string>) {
  await fillFields(page, textByLabel);
  await pressButton(page, 'Calculate');
}
