/** The keys of the English `Source`, for a language that has no singular form. */
export type Translation<Source> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};
