import { expect } from '@playwright/test';
import {
  callService,
  chooseOption,
  getButton,
  getPanelSection,
  getText,
  openApp,
  openTab,
  pressButton,
} from './appPage.js';

export const getSimulator = page => getPanelSection(page, 'Recording');

export const setSimulatorOption = (page, label, optionLabel) =>
  getSimulator(page).getByLabel(label).selectOption({ label: optionLabel });

export const skipFiveMinutes = page =>
  getSimulator(page).getByRole('button', { name: 'Skip 5 minutes' }).click();

export const getRecording = async page => (await callService(page, 'recorder.getState')).recording;

export async function openRecordTab(page) {
  await openApp(page);
  await openTab(page, 'Record');
}

export async function startRecording(page, sportName) {
  await chooseOption(page, sportName);
  await expect(getText(page, /^(Strong|Fair|Weak) · /)).toBeVisible();
  await pressButton(page, 'Start');
  await expect(getButton(page, 'Pause')).toBeVisible();
}

/** Finishes and saves the recording, waits for Detail, and resolves the saved activity. */
export async function finishRecording(page) {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Save activity');
  await expect(getButton(page, 'Edit')).toBeVisible();
  // A repeated call only returns what the first one saved.
  const { activityId } = await callService(page, 'recorder.finishRecording');
  return callService(page, 'activities.getActivity', activityId);
}
