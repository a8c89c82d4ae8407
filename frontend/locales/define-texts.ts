export interface Texts {
  [key: string]: string | Texts;
}

/** Both languages of one feature. A key that only one of them has is a type error. */
export function defineTexts<Dutch extends Texts>(texts: {
  nl: Dutch;
  en: NoInfer<Dutch>;
}): { nl: Dutch; en: Dutch } {
  return texts;
}
