export const CLASS_ERROR_STATUSES = { class_not_found: 404 } as const;
