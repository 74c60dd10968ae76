export const ossRefusals = {
  PHOTO_MISSING: [400, "Send one file as multipart form data, in the field named photo"],
  PHOTO_DAMAGED: [400, "This photo is damaged or incomplete"],
  PHOTO_UNAVAILABLE: [400, "That photo is not an unused upload of yours. Upload it again"],
  NOT_YOUR_POST: [403, "Only the author or a guardian can delete a post"],
  POST_DELETED: [410, "This post arrived earlier and has since been deleted"],
  PHOTO_TOO_LARGE: [413, "A photo can be at most 10 MB"],
  PHOTO_TOO_MANY_PIXELS: [413, "A photo can be at most 50 megapixels"],
  NOT_A_PHOTO: [415, "A photo must be a JPEG, PNG or WebP image"],
} as const;
