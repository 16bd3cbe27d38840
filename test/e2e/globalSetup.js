import { buildWindow } from '@lapwing/desktop/host/buildWindow.js';

/** Builds the desktop's window before the workers start, since each would otherwise build it. */
export default async function buildDesktopWindow() {
  await buildWindow();
}
