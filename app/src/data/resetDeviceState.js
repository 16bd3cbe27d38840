import { createAction } from '@reduxjs/toolkit';

/** Returns every feature's slice, persisted or not, to its state after a fresh install. */
export const resetDeviceState = createAction('device/resetState');
