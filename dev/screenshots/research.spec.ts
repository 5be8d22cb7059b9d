import type { Page } from '@playwright/test';
import { getTankRest } from '@tankside/domain/crosses';
import { deleteStock } from '@tankside/domain/stocks';
import { createCrossFixture, TestLab } from '@tankside/domain/testing';

import { fillField, fillSearch, openSection, pressButton } from '../browser/userActions';
import { test } from './fixtures';
import { returnToList } from './returnToList';

async function openDeleteDialog(page: Page): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
}

test('crosses', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Crosses');
  await captureScreen('crosses');
  await pressButton(page, /^Eggs:/);
  await fillField(page, 'Number of eggs', '180');
  await fillField(page, 'Viable embryos', '190');
  await pressButton(page, 'Save');
  await captureScreen('cross-outcome-error');
  await fillField(page, 'Viable embryos', '164');
  await pressButton(page, 'Save');
  await pressButton(page, /Yesterday.*180 eggs/);
  await captureScreen('cross-detail');
  await openDeleteDialog(page);
  await captureScreen('cross-delete');
});

test('a new cross', async ({ page, demoLab, openLab, scanLabel, captureScreen }) => {
  const findLabel = (isRested: boolean) =>
    demoLab.state.tank
      .getAll()
      .find(({ id }) => getTankRest(demoLab.state, id, demoLab.getDate())?.isRested === isRested)
      ?.labelCode ?? '';
  await openLab();
  await openSection(page, 'Crosses');
  await pressButton(page, 'New cross');
  await captureScreen('cross-new');
  await pressButton(page, /^Female/);
  await captureScreen('cross-tank-picker');
  await pressButton(page, 'Close');
  await scanLabel('UNKNOWN-1');
  await captureScreen('cross-new-unknown-label');
  await scanLabel(findLabel(true));
  await captureScreen('cross-new-incross');
  await fillField(page, 'Tank ID', findLabel(false));
  await pressButton(page, 'Use tank');
  await captureScreen('cross-new-both-tanks');
});

test('raising a clutch', async ({ page, openLab, captureScreen }) => {
  const { lab, addCross, raiseClutch } = createCrossFixture({ now: new Date().toISOString() });
  addCross({ outcome: 'eggs', eggCount: 180, viableEmbryoCount: 164 });
  lab.runCommand(deleteStock, {
    stockId: raiseClutch(addCross({ outcome: 'eggs', eggCount: 60 })),
  });
  await openLab('manager', lab);
  await openSection(page, 'Crosses');
  await pressButton(page, /^Raise clutch:/);
  await captureScreen('cross-raise');
  await pressButton(page, 'Back');
  await pressButton(page, /60 eggs/);
  await captureScreen('cross-stock-deleted');
});

test('experiments and tools', async ({ page, openLab, captureScreen }) => {
  await openLab('member');
  await openSection(page, 'Experiments');
  await captureScreen('experiments');
  await pressButton(page, /Myelination/);
  await captureScreen('experiment-read-only');
  await returnToList(page);
  await pressButton(page, /Macrophages after/);
  await pressButton(page, 'Edit');
  await captureScreen('experiment-form');
  await pressButton(page, 'Back');
  await openDeleteDialog(page);
  await captureScreen('experiment-delete');
  await pressButton(page, 'Cancel');
  await returnToList(page);
  await openSection(page, 'Biological tools');
  await captureScreen('bio-tools');
  await fillSearch(page, 'gfp');
  await pressButton(page, /chicken/);
  await captureScreen('bio-tool-detail');
  await pressButton(page, 'Edit');
  await captureScreen('bio-tool-form');
  await pressButton(page, 'Back');
  await openDeleteDialog(page);
  await captureScreen('bio-tool-delete');
  await pressButton(page, 'Cancel');
  await returnToList(page);
  await fillSearch(page, 'luciferase');
  await captureScreen('bio-tools-no-matches');
});

test('empty lists', async ({ page, openLab, captureScreen }) => {
  await openLab('manager', new TestLab({ now: new Date().toISOString() }));
  await openSection(page, 'Crosses');
  await captureScreen('crosses-empty');
  await openSection(page, 'Experiments');
  await captureScreen('experiments-empty');
  await openSection(page, 'Biological tools');
  await captureScreen('bio-tools-empty');
});
