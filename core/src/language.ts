export const LANGUAGES = ['th', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A text in both languages, so that a missing translation does not compile. */
export type Localized = Readonly<Record<Language, string>>;
