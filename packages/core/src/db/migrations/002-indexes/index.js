import { EQUIPMENT_INDEXES } from './equipment.js';

export const INDEXES_SCHEMA = [...EQUIPMENT_INDEXES];
