import { expect, test } from '@playwright/test';
import { findOverflowingTexts, findUnnamedControls } from './support/screen-checks.ts';

test('findUnnamedControls returns only the control without a name', async ({ page }) => {
  await page.setContent('<button aria-label="Close"></button><button id="unnamed"></button>');

  expect(await findUnnamedControls(page)).toEqual(['<button id="unnamed"></button>']);
});

test('findOverflowingTexts returns only the text that crosses an edge', async ({ page }) => {
  await page.setContent(
    '<p dir="auto">Inside</p><p dir="auto" style="margin-left: 95%">Outside</p>',
  );

  expect(await findOverflowingTexts(page)).toEqual(['Outside']);
});
