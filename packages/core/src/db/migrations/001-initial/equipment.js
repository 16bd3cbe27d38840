export const EQUIPMENT_SCHEMA = [];
