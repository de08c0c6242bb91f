type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;

/** Requires every key of the English texts, and the two extra Russian forms of each plural. */
export type RussianTranslation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : RussianTranslation<English[Key]>;
} & Record<`${PluralBase<keyof English>}_${"few" | "many"}`, string>;
