/** For languages that count millions with a form of their own: "1 000 000 de membres". */
export type WithMany<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : WithMany<Texts[Key]>;
} & {
  [Key in keyof Texts as Key extends `${infer Stem}_other` ? `${Stem}_many` : never]: string;
};
