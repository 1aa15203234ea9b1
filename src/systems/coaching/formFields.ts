import { z } from "zod";
import type { Failure } from "@/api/failure";
import { countCodePoints } from "@/utils/text";

export const MAX_GOALS_LENGTH = 1000;
const MAX_NAME_LENGTH = 80;

// Both patterns catch typing mistakes early. The server has the complete rules, and its refusal names the field.
const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/;
const WEB_LINK_PATTERN = /^https?:\/\/[^\s/@.]+(\.[^\s/@.]+)+([/?#].*)?$/i;

const FIELD_NAMES = ["name", "email", "goals", "level", "sampleUrl"] as const;

export type FieldName = (typeof FIELD_NAMES)[number];
type FieldErrors = Partial<Record<FieldName, string>>;

/** Undoes what keyboards and copying add: full-width or invisible characters, capitals, and spaces at punctuation. */
function normalizeEmail(text: string): string {
    return text
        .normalize("NFKC")
        .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
        .trim()
        .toLowerCase()
        .replace(/^mailto:/, "")
        .replace(/ ?([@.]) ?/g, "$1");
}

function addMissingScheme(link: string): string {
    return link === "" || /^\w+:\/\//.test(link) ? link : `https://${link}`;
}

export const nameSchema = z
    .string()
    .trim()
    .min(1, "Enter your name.")
    .refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const emailSchema = z
    .string()
    .overwrite(normalizeEmail)
    .regex(EMAIL_PATTERN, "Enter an e-mail address like name@example.com.");

export const goalsSchema = z
    .string()
    .trim()
    .refine((goals) => countCodePoints(goals) <= MAX_GOALS_LENGTH, `Use at most ${MAX_GOALS_LENGTH} characters.`);

export const optionalLinkSchema = z
    .string()
    .trim()
    .overwrite(addMissingScheme)
    .refine((link) => link === "" || WEB_LINK_PATTERN.test(link), "Enter a web link like example.com/my-track.")
    .transform((link) => link || undefined);

/** A message for each invalid field, in the schema's order. */
export function getFieldErrors(formSchema: z.ZodType, values: object): FieldErrors {
    const issues = formSchema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

/** Undefined unless the server refused the value of a form field. */
export function getRefusedField({ field, message }: Failure): FieldErrors | undefined {
    const fieldName = FIELD_NAMES.find((name) => name === field);
    return fieldName && { [fieldName]: message };
}
