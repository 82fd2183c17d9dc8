import {z} from 'zod';

const identifier = z.string().regex(/^[a-z0-9_]+$/);
const text = z.string().trim().min(1);
const utteranceFields = {hindi: text, roman: text, audioKey: identifier};
const translatedFields = {...utteranceFields, english: text};

const itemFields = {
  ...translatedFields,
  id: identifier,
  categoryId: identifier,
  order: z.int(),
  formality: z.literal('casual').optional(),
  note: text.optional(),
  synonymGroup: identifier.optional(),
  searchKeywords: z.array(text).min(1).optional(),
};

const variantSchema = z.strictObject(utteranceFields);

const phraseSchema = z
  .strictObject({
    ...itemFields,
    gloss: z.array(text),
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
    imageKey: identifier,
    partOfSpeech: z.enum(['noun', 'verb', 'adjective', 'adverb', 'number']),
    gender: z.enum(['masculine', 'feminine']).optional(),
    isGeneralTerm: z.literal(true).optional(),
    examples: z
      .array(
        z.strictObject({
          ...translatedFields,
          id: identifier,
          wordId: identifier,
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
  id: identifier,
  kind: z.enum(['phrase', 'word']),
  name: text,
  iconKey: identifier,
  order: z.int(),
  tier: z.enum(['free', 'premium']),
  itemCount: z.int(),
});

const sectionFields = {id: identifier, name: text, description: text};
const soundWordSchema = z.strictObject(translatedFields);
const letterSchema = z.strictObject({
  ...utteranceFields,
  id: identifier,
  tip: text,
  example: soundWordSchema,
});
const pairSchema = z.strictObject({
  id: identifier,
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
