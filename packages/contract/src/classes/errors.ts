export const CLASS_ERROR_STATUSES = {
  class_removed: 403,
  class_not_found: 404,
  class_inactive: 409,
  class_own: 409,
  class_full: 409,
  class_already_joined: 409,
  display_name_taken: 409,
  item_in_use: 409,
  question_closed: 409,
  display_name_refused: 422,
  too_few_questions: 422,
} as const;
