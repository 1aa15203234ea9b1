import { emailSchema, goalsSchema, nameSchema, optionalLinkSchema } from "@/systems/coaching/formFields";

test.each([
    " Mika@Example.COM\n",
    "mika @ example. com",
    "mailto:mika@example.com",
    "ｍｉｋａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
    "\u202amika@example.com\u202c",
])("%j is read as mika@example.com", (text) => {
    expect(emailSchema.parse(text)).toBe("mika@example.com");
});

test.each(["first.o'last+tag@mail.example.com", "mika@bücher.example"])("%s is a valid address", (text) => {
    expect(emailSchema.parse(text)).toBe(text);
});

test.each(["", "mika", "mika@example", "mika@example,com", "mika sato@example.com", "a@example.com, b@example.com"])(
    "%j is not an e-mail address",
    (text) => {
        expect(emailSchema.safeParse(text).success).toBe(false);
    },
);

test.each([
    [" ", undefined],
    ["www.example.com", "https://www.example.com"],
    ["example.com/@mika/Track?t=1", "https://example.com/@mika/Track?t=1"],
    ["example.com/go?to=https://example.org", "https://example.com/go?to=https://example.org"],
    ["Https://example.com/a ", "Https://example.com/a"],
])("the link %j is sent as %j", (text, expectedLink) => {
    expect(optionalLinkSchema.parse(text)).toBe(expectedLink);
});

test.each(["none", "my track", "mika@example.com", "ftp://example.com/track.wav"])("%j is not a web link", (text) => {
    expect(optionalLinkSchema.safeParse(text).success).toBe(false);
});

test.each([
    ["a name", nameSchema, 80],
    ["the goals text", goalsSchema, 1000],
])("the length of %s counts code points", (_field, schema, maxLength) => {
    expect(schema.safeParse("🎹".repeat(maxLength)).success).toBe(true);
    expect(schema.safeParse("🎹".repeat(maxLength + 1)).success).toBe(false);
});
