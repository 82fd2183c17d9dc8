import {z} from 'zod';

const identifierSchema = z.string().regex(/^[a-z0-9_]+$/);
const textSchema = z.string().trim().min(1);
const utteranceFields = {
  hindi: textSchema,
  roman: textSchema,
  audioKey: identifierSchema,
};
const translatedFields = {...utteranceFields, english: textSchema};

const itemFields = {
  ...translatedFields,
  id: identifierSchema,
  categoryId: identifierSchema,
  order: z.int(),
  note: textSchema.optional(),
  synonymGroup: identifierSchema.optional(),
  searchKeywords: z.array(textSchema).min(1).optional(),
};

const variantSchema = z.strictObject(utteranceFields);

const phraseSchema = z
  .strictObject({
    ...itemFields,
    gloss: z.array(textSchema),
    formality: z.literal('casual').optional(),
    femaleSpeakerVariant: variantSchema.optional(),
    femaleListenerVariant: variantSchema.optional(),
  })
  .refine(
    phrase => !(phrase.femaleSpeakerVariant && phrase.femaleListenerVariant),
    {
      path: ['femaleListenerVariant'],
      error: 'cannot be combined with femaleSpeakerVariant',
    },
  )
  .refine(phrase => phrase.categoryId !== 'phrase_idioms' || phrase.note, {
    path: ['note'],
    error: 'is required on an idiom',
  });

const wordSchema = z
  .strictObject({
    ...itemFields,
    imageKey: identifierSchema,
    partOfSpeech: z.enum(['noun', 'verb', 'adjective', 'adverb', 'number']),
    gender: z.enum(['masculine', 'feminine']).optional(),
    isGeneralTerm: z.literal(true).optional(),
    examples: z
      .array(
        z.strictObject({
          ...translatedFields,
          id: identifierSchema,
          wordId: identifierSchema,
        }),
      )
      .length(2),
  })
  .refine(word => (word.partOfSpeech === 'noun') === Boolean(word.gender), {
    path: ['gender'],
    error: 'is required on a noun and allowed only there',
  });

export const ITEM_SCHEMA_BY_KIND = {phrase: phraseSchema, word: wordSchema};

export const categorySchema = z.object({
  id: identifierSchema,
  kind: z.enum(['phrase', 'word']),
  name: textSchema,
  iconKey: identifierSchema,
  order: z.int(),
  tier: z.enum(['free', 'premium']),
  itemCount: z.int(),
});

const sectionFields = {
  id: identifierSchema,
  name: textSchema,
  description: textSchema,
};
const soundWordSchema = z.strictObject(translatedFields);
const letterSchema = z.strictObject({
  ...utteranceFields,
  id: identifierSchema,
  tip: textSchema,
  example: soundWordSchema,
});
const pairSchema = z.strictObject({
  id: identifierSchema,
  first: soundWordSchema,
  second: soundWordSchema,
});

export const soundsSchema = z.strictObject({
  groups: z.array(
    z.strictObject({...sectionFields, letters: z.array(letterSchema)}),
  ),
  contrasts: z.array(
    z.strictObject({...sectionFields, pairs: z.array(pairSchema)}),
  ),
});
