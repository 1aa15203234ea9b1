import { z } from "zod";

export interface StoredFormat<Value> {
    schema: z.ZodType<Value>;
    /** migrations[0] converts schema version 1 to 2, and so on. The current version is migrations.length + 1. */
    migrations?: ((value: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), value: z.unknown() });

export function encodeStoredValue<Value>(value: Value, { migrations = [] }: StoredFormat<Value>): string {
    return JSON.stringify({ version: migrations.length + 1, value });
}

/** Throws if storedJson is damaged or does not match the schema after migration. */
export function decodeStoredValue<Value>(storedJson: string, { schema, migrations = [] }: StoredFormat<Value>): Value {
    const { version, value } = envelopeSchema.parse(JSON.parse(storedJson));
    return schema.parse(migrations.slice(version - 1).reduce((current, migrateValue) => migrateValue(current), value));
}

/** A list schema that skips unreadable items instead of rejecting the whole list. */
export function createLenientListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
    return z.array(z.unknown()).transform((items) =>
        items.flatMap((item) => {
            const result = itemSchema.safeParse(item);
            return result.success ? [result.data] : [];
        }),
    );
}
