export const MAX_NAME_LENGTH = 60;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAGS_PER_PHOTO = 5;
