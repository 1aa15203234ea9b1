import { z } from "zod";
import type { Failure } from "@/api/failure";
import { createApplication, listApplications } from "@/api/generated";
import { contact$ } from "@/systems/coaching/contact";
import { emailSchema, goalsSchema, nameSchema, optionalLinkSchema } from "@/systems/coaching/formFields";
import { createLatestRequest } from "@/systems/connection/latestRequest";
import { sendRequest } from "@/systems/connection/request";
import { createPersistedState } from "@/systems/storage/persistedState";
import { createUuid } from "@/utils/createUuid";

const levelSchema = z.enum(["new", "intermediate", "advanced"], "Choose your experience level.");

const applicationSchema = z.object({
    id: z.string(),
    email: z.string(),
    goals: z.string(),
    status: z.enum(["submitted", "reviewed"]),
    createdAt: z.string(),
});

const draftSchema = z.object({
    level: levelSchema.nullable(),
    goals: z.string(),
    sampleUrl: z.string(),
    /** Set from the first submission until its application is known, so that no retry creates a second one. */
    idempotencyKey: z.string().nullable(),
});

export type ExperienceLevel = z.infer<typeof levelSchema>;
export type SentApplication = z.infer<typeof applicationSchema>;

export const applicationFormSchema = z.object({
    name: nameSchema,
    email: emailSchema,
    level: levelSchema,
    goals: goalsSchema.min(1, "Write a few words about your goals."),
    sampleUrl: optionalLinkSchema,
});

export function createEmptyDraft(): z.infer<typeof draftSchema> {
    return { level: null, goals: "", sampleUrl: "", idempotencyKey: null };
}

export const applicationDraft$ = createPersistedState({
    key: "applicationDraft",
    schema: draftSchema,
    initialValue: createEmptyDraft(),
});

export const latestApplication$ = createPersistedState<SentApplication | null>({
    key: "latestApplication",
    schema: applicationSchema.nullable(),
    initialValue: null,
});

/** While an application awaits review, its receipt takes precedence over a draft. */
export function hasDraftToContinue(): boolean {
    return applicationDraft$.goals.get() !== "" && latestApplication$.get()?.status !== "submitted";
}

function storeLatestApplication(application: SentApplication | null): void {
    if (application && application.id !== latestApplication$.peek()?.id) {
        const draft = applicationDraft$.peek();
        // Goals that were edited after a lost response were never sent, so they stay in the draft.
        const wasDraftSent = draft.goals.trim() === application.goals;
        applicationDraft$.set(wasDraftSent ? createEmptyDraft() : { ...draft, idempotencyKey: null });
    }
    latestApplication$.set(application);
}

export const refreshApplication = createLatestRequest(
    () => sendRequest(() => listApplications()),
    ({ data: applications }) => {
        if (applications) {
            storeLatestApplication(applications[0] ?? null);
        }
    },
);

export function getApplicationFormValues(): object {
    return { ...contact$.get(), ...applicationDraft$.get() };
}

/** Throws if the form is invalid. */
export async function submitApplication(): Promise<Failure | undefined> {
    const body = applicationFormSchema.parse(getApplicationFormValues());
    const idempotencyKey = applicationDraft$.idempotencyKey.peek() ?? createUuid();
    applicationDraft$.idempotencyKey.set(idempotencyKey);

    const { data: application, failure } = await sendRequest(() =>
        createApplication({ headers: { "Idempotency-Key": idempotencyKey }, body }),
    );
    if (application) {
        storeLatestApplication(application);
    }
    // After a failure too, because the application may exist although its response was lost.
    void refreshApplication();
    return failure;
}
